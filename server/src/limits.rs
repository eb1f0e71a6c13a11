//! Input limits. A `_LENGTH` counts Unicode code points.

use std::ops::RangeInclusive;

const MIB: usize = 1024 * 1024;

pub const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
pub const MAX_OUTBOX_BODY_BYTES: usize = 2 * MIB;
pub const MAX_OUTBOX_ITEMS: usize = 500;
pub const MAX_PING_BODY_BYTES: usize = MIB;
pub const MAX_PINGS: usize = 1_000;
pub const MAX_FILE_BYTES: usize = 25 * MIB;
/// A refused request with a larger body is answered without waiting for the rest of it.
pub const MAX_DISCARDED_BODY_BYTES: usize = 64 * MIB;
pub const MAX_DOCUMENT_PAGES: usize = 30;
pub const MAX_CODE_LENGTH: usize = 512;
pub const MAX_NOTE_LENGTH: usize = 2_000;
pub const MIN_REASON_LENGTH: usize = 3;
pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_MANIFEST_BODY_BYTES: usize = 32 * MIB;
pub const MAX_MANIFEST_WORK_ORDERS: usize = 1_000;
pub const MAX_MANIFEST_STOPS: usize = 5_000;
pub const MAX_MANIFEST_PIECES: usize = 50_000;
/// A stop's receipt lists every piece, and has to fit in one outbox batch.
pub const MAX_STOP_PIECES: usize = 5_000;
pub const MAX_PLAN_BODY_BYTES: usize = MIB;
pub const MAX_PACKING_LINES: usize = 1_000;
pub const MAX_VEHICLE_SEATS: usize = 1_000;
pub const MIN_PASSWORD_LENGTH: usize = 8;
pub const MAX_PASSWORD_LENGTH: usize = 256;
pub const DEFAULT_PAGE_SIZE: u32 = 100;
pub const MAX_PAGE_SIZE: u32 = 1_000;
/// The years that both RFC 3339 and PostgreSQL can express.
pub const YEAR_RANGE: RangeInclusive<i32> = 1..=9999;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::dispatch::fixture::*;
use crate::support::*;
use crate::sync::operations::*;

pub const MANAGED_USERNAME: &str = "managed";

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Role {
    Driver,
    Dispatch,
    Admin,
}

/// An organization with data behind every route.
pub struct Scenario {
    pub fixture: DispatchFixture,
    pub packing_order: Plan,
    pub seats: Plan,
    pub file_ids: [Uuid; 3],
    pub document_id: Uuid,
    pub receipt_id: Uuid,
    pub ping: Value,
    /// The target of the routes that end sessions, so that the fixture's driver stays signed in.
    pub managed_driver: TestDriver,
}

impl Scenario {
    pub async fn spawn() -> Self {
        let fixture = DispatchFixture::spawn().await;
        let packing_order = Plan::build_packing_order(&fixture.driver);
        let removed_manifest = Plan::build_manifest(&fixture.driver);
        let seats = Plan::build_seats();
        for plan in [&packing_order, &removed_manifest, &seats] {
            fixture.send_plan(plan).await;
        }
        fixture.remove_plan(&removed_manifest).await;
        let late_arrival = build_arrival(removed_manifest.get_id(PICKUP));
        fixture.send_operations(&[late_arrival], "conflict").await;
        fixture.send_operations(&[json!({})], "rejected").await;

        let file_ids = fixture.upload_document_files().await;
        let document = build_document(fixture.manifest.get_id(PICKUP), file_ids[0]);
        let document_id = get_id(&document["payload"]);
        fixture.send_operations(&[document], "applied").await;
        fixture.work_pickup().await;
        let ping = build_ping(41.25, TIME);
        fixture.send_ping(&ping).await;

        let organization = &fixture.organization;
        Self {
            managed_driver: fixture
                .app
                .create_driver(organization, MANAGED_USERNAME)
                .await,
            receipt_id: get_id(&fixture.get_stop(PICKUP).await["receipt"]),
            fixture,
            packing_order,
            seats,
            file_ids,
            document_id,
            ping,
        }
    }

    pub fn get_token(&self, role: Role) -> &str {
        match role {
            Role::Driver => &self.fixture.driver.access_token,
            Role::Dispatch => &self.fixture.organization.dispatch_api_key,
            Role::Admin => &self.fixture.organization.admin_api_key,
        }
    }

    /// Operations of every kind, which the fixture's driver may send in this order.
    pub fn build_operations(&self) -> Vec<Value> {
        let manifest = &self.fixture.manifest;
        let work_order_id = manifest.get_id("/work_orders/0");
        let stop_id = manifest.get_id(DELIVERY);
        let piece_id = manifest.get_id(&format!("{DELIVERY}/pieces/0"));
        let order_id = self.packing_order.id;
        let short_pack = json!({"short_pack_reason": "Out of stock"});
        vec![
            build_run_start(work_order_id, TIME),
            build_arrival(stop_id),
            build_scan(stop_id, piece_id),
            build_extra_piece(stop_id),
            build_seat_update(piece_id, self.seats.id),
            build_signed_document(stop_id, self.file_ids),
            build_close(stop_id, "refused"),
            build_pdf_update("paperwork_doc", self.document_id, self.file_ids[2]),
            build_pdf_update("piece_receipt", self.receipt_id, self.file_ids[2]),
            build_packing_scan(order_id, self.packing_order.get_id("/lines/0"), 1, 0),
            build_line_update(self.packing_order.get_id("/lines/1"), 1),
            with_payload(build_order_completion(order_id), short_pack),
            build_run_end(work_order_id, TIME),
        ]
    }
}

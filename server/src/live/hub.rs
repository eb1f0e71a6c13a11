//! Connects this instance's one database listener to its sockets.

use std::collections::{HashMap, HashSet};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{Notify, Semaphore, watch};
use uuid::Uuid;

use super::messages::ChangedRows;

/// What a driver's sockets need to know. Only the latest value is kept, so a slow socket
/// accumulates nothing.
#[derive(Default)]
pub struct DriverUpdate {
    pub revision: i64,
    /// The difference from the previous revision, if rows can describe it.
    pub rows: Option<Arc<ChangedRows>>,
    pub session_ids: Vec<Uuid>,
}

pub struct Hub {
    /// When a fleet reconnects at once, its sockets queue here and leave connections to HTTP requests.
    pub authentication_permits: Semaphore,
    state: Mutex<HubState>,
    stale_signal: Notify,
}

#[derive(Default)]
struct HubState {
    senders: HashMap<Uuid, watch::Sender<DriverUpdate>>,
    /// Connected drivers whose update has to be read again.
    stale_driver_ids: HashSet<Uuid>,
}

impl Hub {
    pub fn new(max_concurrent_authentications: usize) -> Self {
        Self {
            authentication_permits: Semaphore::new(max_concurrent_authentications),
            state: Mutex::default(),
            stale_signal: Notify::new(),
        }
    }

    pub fn subscribe(&self, driver_id: Uuid) -> watch::Receiver<DriverUpdate> {
        self.lock()
            .senders
            .entry(driver_id)
            .or_default()
            .subscribe()
    }

    pub fn mark_stale(&self, driver_id: Uuid) {
        let mut state = self.lock();
        if state
            .senders
            .get(&driver_id)
            .is_some_and(|sender| !sender.is_closed())
        {
            state.stale_driver_ids.insert(driver_id);
            self.stale_signal.notify_one();
        }
    }

    /// Also forgets the drivers who have no socket left.
    pub fn mark_all_stale(&self) {
        let mut state = self.lock();
        state.senders.retain(|_, sender| !sender.is_closed());
        state.stale_driver_ids = state.senders.keys().copied().collect();
        self.stale_signal.notify_one();
    }

    /// Waits for a signal, then returns every driver that was marked since the last call.
    pub async fn take_stale_driver_ids(&self) -> Vec<Uuid> {
        self.stale_signal.notified().await;
        self.lock().stale_driver_ids.drain().collect()
    }

    pub fn is_published(&self, driver_id: Uuid, revision: i64) -> bool {
        let state = self.lock();
        let sender = state.senders.get(&driver_id);
        sender.is_some_and(|sender| sender.borrow().revision == revision)
    }

    /// `update.rows` is ignored if its revision is already published.
    pub fn publish(&self, driver_id: Uuid, update: DriverUpdate) {
        if let Some(sender) = self.lock().senders.get(&driver_id) {
            sender.send_modify(|current| {
                if current.revision == update.revision {
                    current.session_ids = update.session_ids;
                } else {
                    *current = update;
                }
            });
        }
    }

    fn lock(&self) -> MutexGuard<'_, HubState> {
        self.state.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;
use uuid::Uuid;

use super::Event;

/// A connection that falls further behind is dropped.
const MAX_QUEUED_EVENTS: usize = 32;

type SendersByUser = HashMap<Uuid, broadcast::Sender<Event>>;

/// Routes events to the connections of this replica.
#[derive(Default)]
pub struct EventHub(Mutex<SendersByUser>);

impl EventHub {
    pub(super) fn subscribe(&self, user_id: Uuid) -> broadcast::Receiver<Event> {
        self.lock().entry(user_id).or_insert_with(|| broadcast::Sender::new(MAX_QUEUED_EVENTS)).subscribe()
    }

    pub(super) fn unsubscribe(&self, user_id: Uuid, receiver: broadcast::Receiver<Event>) {
        drop(receiver);
        let mut senders = self.lock();
        if senders.get(&user_id).is_some_and(|sender| sender.receiver_count() == 0) {
            senders.remove(&user_id);
        }
    }

    pub(super) fn dispatch(&self, user_ids: &[Uuid], event: Event) {
        let senders = self.lock();
        for sender in user_ids.iter().filter_map(|user_id| senders.get(user_id)) {
            // Fails only while the user's last connection is closing.
            sender.send(event).ok();
        }
    }

    pub(super) fn disconnect_all(&self) {
        self.lock().clear();
    }

    fn lock(&self) -> MutexGuard<'_, SendersByUser> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

//! Live updates. An event travels by `NOTIFY` to every replica and from there to the user's WebSockets.
//! It carries no content: it only tells the app to fetch.

mod hub;
mod socket;

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::postgres::PgListener;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub use self::hub::EventHub;
pub use self::socket::{ClientMessage, ServerMessage, create_routes};
use crate::error::ApiResult;
use crate::state::AppState;

const CHANNEL: &str = "user_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Copy, Deserialize, Serialize)]
pub enum Event {
    /// The auth session that made the change is not told.
    DiaryChanged {
        origin_session_id: Uuid,
    },
    GroupChanged,
    /// Every connection of the user checks that its auth session still exists.
    SessionsRevoked,
}

#[derive(Deserialize, Serialize)]
struct Notification {
    user_ids: Vec<Uuid>,
    event: Event,
}

/// The event is delivered only if `transaction` commits.
pub async fn publish_event(transaction: &mut PgConnection, user_ids: Vec<Uuid>, event: Event) -> ApiResult<()> {
    let payload = serde_json::to_string(&Notification { user_ids, event }).map_err(anyhow::Error::from)?;
    sqlx::query!("SELECT FROM pg_notify($1, $2)", CHANNEL, payload).execute(transaction).await?;
    Ok(())
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

/// Passes notifications to this replica's hub, and reconnects when PostgreSQL drops the listener. Never returns.
pub async fn forward_events(state: AppState, mut listener: PgListener) {
    loop {
        while let Ok(Some(message)) = listener.try_recv().await {
            match serde_json::from_str::<Notification>(message.payload()) {
                Ok(notification) => state.event_hub.dispatch(&notification.user_ids, notification.event),
                Err(error) => tracing::warn!(%error, "ignored an unknown notification"),
            }
        }
        tracing::warn!("the event listener lost its database connection");
        drop(listener);
        listener = loop {
            tokio::time::sleep(RECONNECT_DELAY).await;
            if let Ok(listener) = connect_listener(&state.pool).await {
                break listener;
            }
        };
        // Events of the gap are lost. A client that reconnects fetches everything.
        state.event_hub.disconnect_all();
    }
}

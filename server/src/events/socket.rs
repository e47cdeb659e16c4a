use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::Event;
use crate::accounts::{AccessClaims, authenticate};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(5);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
/// Also the size of the read buffer, whose default costs 128 KB per connection.
const MAX_MESSAGE_BYTES: usize = 4096;

/// The client's first and only WebSocket message.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientMessage {
    access_token: String,
}

/// A WebSocket message. After `ready`, the client fetches whatever it may have missed.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage {
    Ready,
    Heartbeat,
    DiaryChanged,
    GroupChanged,
}

/// The discriminant is the WebSocket close code.
#[derive(Clone, Copy)]
enum CloseReason {
    TryAgain = 1013,
    Unauthorized = 4401,
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        if matches!(error, ApiError::Refused(_)) { Self::Unauthorized } else { Self::TryAgain }
    }
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_event_socket))
}

/// Opens a WebSocket for live updates.
///
/// The client sends a `ClientMessage` within 5 s and then receives `ServerMessage`s. Close code 4401 means
/// that the access token is invalid, expired or revoked.
#[utoipa::path(get, path = "/events", operation_id = "openEventSocket", security(()), responses((status = 101)))]
async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade
        .map_err(|rejection| ApiError::Malformed(rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let Err(reason) = serve_connection(&state, &mut socket).await;
            let frame = CloseFrame { code: reason as u16, reason: "".into() };
            // The peer may be gone already.
            send_frame(&state, &mut socket, Message::Close(Some(frame))).await.ok();
        }))
}

async fn serve_connection(state: &AppState, socket: &mut WebSocket) -> Result<Infallible, CloseReason> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await else {
        return Err(CloseReason::Unauthorized);
    };
    let message: ClientMessage = serde_json::from_str(&text).map_err(|_| CloseReason::Unauthorized)?;
    let claims = state.config.token_keys.verify_signature(&message.access_token)?;

    // Subscribing precedes the check of the auth session, so that no revocation falls between the two.
    let mut events = state.event_hub.subscribe(claims.user_id);
    let result = relay_events(state, socket, &claims, &mut events).await;
    state.event_hub.unsubscribe(claims.user_id, events);
    result
}

async fn relay_events(
    state: &AppState,
    socket: &mut WebSocket,
    claims: &AccessClaims,
    events: &mut broadcast::Receiver<Event>,
) -> Result<Infallible, CloseReason> {
    authenticate(state, claims).await?;
    send_message(state, socket, ServerMessage::Ready).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            event = events.recv() => match event.map_err(|_| CloseReason::TryAgain)? {
                Event::DiaryChanged { origin_session_id } if origin_session_id == claims.session_id => {}
                Event::DiaryChanged { .. } => send_message(state, socket, ServerMessage::DiaryChanged).await?,
                Event::GroupChanged => send_message(state, socket, ServerMessage::GroupChanged).await?,
                Event::SessionsRevoked => {
                    authenticate(state, claims).await?;
                }
            },
            frame = socket.recv() => match frame {
                Some(Ok(Message::Ping(_) | Message::Pong(_))) => is_awaiting_pong = false,
                // The next read answers the close frame and then ends the stream.
                Some(Ok(Message::Close(_))) => {}
                _ => return Err(CloseReason::TryAgain),
            },
            _ = heartbeat.tick() => {
                if claims.is_expired() {
                    return Err(CloseReason::Unauthorized);
                }
                if is_awaiting_pong {
                    return Err(CloseReason::TryAgain);
                }
                is_awaiting_pong = true;
                send_frame(state, socket, Message::Ping(Default::default())).await?;
                // JavaScript cannot observe pings, so the client gets a heartbeat of its own.
                send_message(state, socket, ServerMessage::Heartbeat).await?;
            }
        }
    }
}

async fn send_message(state: &AppState, socket: &mut WebSocket, message: ServerMessage) -> Result<(), CloseReason> {
    send_frame(state, socket, Message::text(serde_json::json!(message).to_string())).await
}

async fn send_frame(state: &AppState, socket: &mut WebSocket, frame: Message) -> Result<(), CloseReason> {
    match timeout(state.config.limits.socket_send_timeout, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::TryAgain),
    }
}

//! A WebSocket client that stops reading. It connects in memory, because the size of a TCP buffer depends on the OS.

use std::time::Duration;

use axum::serve::Listener;
use futures_util::SinkExt;
use tokio::io::DuplexStream;
use tokio_tungstenite::tungstenite::Message;

use crate::support::*;

/// Fits the `ready` message but no other, so the server blocks while it sends the first event.
const TRANSPORT_BUFFER_BYTES: usize = 20;
const MAX_QUEUED_EVENTS: usize = 32;

struct SingleConnectionListener(Option<DuplexStream>);

impl Listener for SingleConnectionListener {
    type Io = DuplexStream;
    type Addr = ();

    async fn accept(&mut self) -> (DuplexStream, ()) {
        match self.0.take() {
            Some(stream) => (stream, ()),
            None => std::future::pending().await,
        }
    }

    fn local_addr(&self) -> std::io::Result<()> {
        Ok(())
    }
}

async fn subscribe_with_small_buffer(app: &TestApp, client: &Client) -> EventSocket<DuplexStream> {
    let (client_stream, server_stream) = tokio::io::duplex(TRANSPORT_BUFFER_BYTES);
    let router = etappe_server::http::create_router(app.state.clone());
    tokio::spawn(axum::serve(SingleConnectionListener(Some(server_stream)), router).into_future());
    let mut socket = EventSocket::connect_over(client_stream, client).await;
    assert_eq!(socket.receive_event().await, "ready");
    socket
}

async fn start_with_send_timeout(send_timeout: Duration) -> TestApp {
    TestApp::start_with(|config, _| config.limits.socket_send_timeout = send_timeout).await
}

#[tokio::test]
async fn socket_is_closed_when_its_event_queue_overflows() {
    let app = start_with_send_timeout(Duration::MAX).await;
    let phone = app.create_user().await;
    let second_phone = app.create_second_phone(&phone).await;
    let mut slow_socket = subscribe_with_small_buffer(&app, &second_phone).await;
    let mut reading_socket = EventSocket::subscribe(&second_phone).await;

    // One event is in the blocked send, and one exceeds the queue.
    for _ in 0..MAX_QUEUED_EVENTS + 2 {
        phone.push_weight().await;
        assert_eq!(reading_socket.receive_event().await, "diary_changed");
    }

    assert_eq!(slow_socket.receive_event().await, "diary_changed");
    assert_eq!(slow_socket.receive_event().await, "close 1013");
}

#[tokio::test]
async fn connection_is_dropped_when_send_times_out() {
    let app = start_with_send_timeout(Duration::from_millis(100)).await;
    let phone = app.create_user().await;
    let EventSocket(mut stream) = subscribe_with_small_buffer(&app, &phone).await;

    phone.create_group("Sonntagsrunde").await.assert_success();

    wait_until(async || stream.send(Message::Pong(Default::default())).await.is_err()).await;
}

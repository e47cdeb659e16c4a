use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::*;

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Sends the client's token, if it has one.
    pub async fn connect(client: &Client) -> Self {
        let (mut stream, _) = connect_async(format!("ws://{}/events", client.address)).await.unwrap();
        if let Some(token) = &client.access_token {
            stream.send(Message::text(json!({ "accessToken": token }).to_string())).await.unwrap();
        }
        Self(stream)
    }

    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        assert_eq!(socket.receive_event().await, "ready");
        socket
    }

    /// Keeps the connection open, which requires answering pings.
    #[allow(dead_code, reason = "only the benchmark calls it")]
    pub async fn discard_events(mut self) {
        while self.0.next().await.is_some() {}
    }

    /// Returns the type of the next message, or `close <code>`.
    pub async fn receive_event(&mut self) -> String {
        match tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await.unwrap().unwrap().unwrap() {
            Message::Text(text) => get_string(&serde_json::from_str::<Value>(&text).unwrap()["type"]),
            Message::Close(Some(frame)) => format!("close {}", frame.code),
            message => panic!("expected an event, got {message:?}"),
        }
    }
}

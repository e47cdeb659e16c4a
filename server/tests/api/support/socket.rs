use futures_util::{SinkExt, StreamExt};
use tokio::io::{AsyncRead, AsyncWrite};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{WebSocketStream, client_async};

use super::*;

pub struct EventSocket<Transport = TcpStream>(pub WebSocketStream<Transport>);

impl EventSocket {
    pub async fn connect(client: &Client) -> Self {
        Self::connect_over(TcpStream::connect(client.address).await.unwrap(), client).await
    }

    /// An event that was published just before can still arrive, so tests subscribe before they cause any.
    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        assert_eq!(socket.receive_event().await, "ready");
        socket
    }
}

impl<Transport: AsyncRead + AsyncWrite + Unpin> EventSocket<Transport> {
    /// Sends the client's token, if it has one.
    pub async fn connect_over(transport: Transport, client: &Client) -> Self {
        let (mut stream, _) = client_async(format!("ws://{}/events", client.address), transport).await.unwrap();
        if let Some(token) = &client.access_token {
            stream.send(Message::text(json!({ "accessToken": token }).to_string())).await.unwrap();
        }
        Self(stream)
    }

    /// Returns the type of the next message other than a heartbeat, or `close <code>`.
    pub async fn receive_event(&mut self) -> String {
        wait_for(async || match self.0.next().await.unwrap().unwrap() {
            Message::Text(text) => Some(parse_event_type(&text)).filter(|event_type| event_type != "heartbeat"),
            Message::Close(Some(frame)) => Some(format!("close {}", frame.code)),
            Message::Ping(_) => None,
            message => panic!("expected an event, got {message:?}"),
        })
        .await
    }
}

fn parse_event_type(text: &str) -> String {
    let event: Value = serde_json::from_str(text).unwrap();
    assert_eq!(event, json!({ "type": event["type"] }), "an event must have no content");
    get_string(&event["type"])
}

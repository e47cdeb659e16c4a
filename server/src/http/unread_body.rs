use std::sync::Arc;
use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::Request;
use axum::middleware::Next;
use axum::response::Response;
use futures_util::{StreamExt, stream};
use tokio::sync::Mutex;

/// Above the largest body that any route accepts.
const MAX_DISCARDED_BYTES: u64 = 16 * 1024 * 1024;
const DISCARD_TIMEOUT: Duration = Duration::from_secs(60);

/// Reads and discards what a handler left of the request body.
///
/// Otherwise the connection is reset, and a client that is still sending sees a network failure in place of
/// the refusal. With an expired access token and a large push, the app would then never refresh the token.
pub async fn discard_unread_body(request: Request, next: Next) -> Response {
    if !matches!(request.body().size_hint().exact(), Some(1..=MAX_DISCARDED_BYTES)) {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream().fuse()));
    let forwarded_chunks = stream::unfold(chunks.clone(), async |chunks| {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    });

    let response = next.run(Request::from_parts(parts, Body::from_stream(forwarded_chunks.fuse()))).await;

    let discard_chunks = async move { while let Some(Ok(_)) = chunks.lock().await.next().await {} };
    tokio::spawn(tokio::time::timeout(DISCARD_TIMEOUT, discard_chunks));
    response
}

use std::sync::Arc;

use async_trait::async_trait;
use axum::extract::{Query, State};
use axum::routing::get;
use axum::{Json, Router};
use etappe_server::mail::{Mail, Mailer};
use serde::Deserialize;
use tokio::sync::Mutex;

/// Stands in for SMTP: prints each mail and serves it at `GET /dev/mail?to=ADDRESS`, the newest first.
#[derive(Default)]
pub struct MailOutbox(Mutex<Vec<Mail>>);

#[derive(Deserialize)]
struct MailQuery {
    to: Option<String>,
}

impl MailOutbox {
    pub fn create_routes(self: Arc<Self>) -> Router {
        Router::new().route("/dev/mail", get(list_mails)).with_state(self)
    }
}

#[async_trait]
impl Mailer for MailOutbox {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        self.0.lock().await.push(mail.clone());
        println!("--- Mail to {}: {} ---\n{}", mail.to, mail.subject, mail.text);
        Ok(())
    }
}

async fn list_mails(State(outbox): State<Arc<MailOutbox>>, Query(query): Query<MailQuery>) -> Json<Vec<Mail>> {
    let recipient = query.to.map(|address| address.to_lowercase());
    let mails = outbox.0.lock().await;
    Json(mails.iter().rev().filter(|mail| recipient.as_ref().is_none_or(|to| *to == mail.to)).cloned().collect())
}

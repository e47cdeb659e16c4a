//! Outgoing mail: its texts, the encrypted queue and the SMTP adapter.

mod address;
mod queue;
mod smtp;
mod templates;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};

pub use self::address::EmailAddress;
pub(crate) use self::queue::{enqueue_mail, send_queued_mail};
pub use self::smtp::SmtpMailer;
pub(crate) use self::templates::{CredentialChange, Language, Template};

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub text: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged and stored with the job, so it must not quote the recipient.
    async fn send(&self, mail: &Mail) -> anyhow::Result<()>;
}

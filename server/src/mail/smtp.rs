use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use super::{Mail, Mailer};
use crate::config::read_variable;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        Ok(Self { transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build(), sender })
    }

    pub fn from_environment() -> anyhow::Result<Self> {
        Self::new(&read_variable::<String>("SMTP_URL")?, read_variable("MAIL_FROM")?).context("SMTP_URL")
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.text.clone())?;

        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await;
        result.context("the SMTP server did not answer")?.map_err(|error| match error.status() {
            // The text of a reply can quote the recipient, so only its code is kept.
            Some(code) => anyhow!("the SMTP server replied {code}"),
            None if error.is_response() => anyhow!("the SMTP server sent a malformed reply"),
            None => error.into(),
        })?;
        Ok(())
    }
}

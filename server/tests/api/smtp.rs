use etappe_server::mail::{Mail, Mailer, SmtpMailer};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;

use crate::support::*;

/// Serves one SMTP connection and refuses its recipient, quoting the address as real servers do.
async fn refuse_recipient(listener: TcpListener) -> std::io::Result<()> {
    let (reader, mut writer) = listener.accept().await?.0.into_split();
    let mut commands = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = commands.next_line().await? {
        let reply = match command.strip_prefix("RCPT TO:") {
            Some(address) => format!("450 {address} is greylisted\r\n"),
            None => "250 ok\r\n".to_owned(),
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

#[tokio::test]
async fn refusal_error_omits_recipient() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    tokio::spawn(refuse_recipient(listener));
    let mailer = SmtpMailer::new(&smtp_url, "hello@example.com".parse().unwrap()).unwrap();

    let result =
        mailer.send(&Mail { to: EMAIL.to_owned(), subject: "Subject".to_owned(), text: "Text".to_owned() }).await;

    assert_eq!(format!("{:#}", result.unwrap_err()), "the SMTP server replied 450");
}

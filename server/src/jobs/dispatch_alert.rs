//! Mails an organization's dispatch address about events that need its attention.

use std::time::Duration;

use anyhow::{Context, Result};
use apalis::prelude::{BoxDynError, Data, TaskBuilder};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncTransport, Message};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::alert_message::compose_alert;
use crate::config::MailConfig;
use crate::error::{ApiError, ApiResult};

pub const QUEUE: &str = "dispatch-alert";
pub const FIRST_RETRY_DELAY: Duration = Duration::from_secs(1);
pub const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);
/// About four days at `MAX_RETRY_DELAY`, which outlasts an outage over a weekend.
const MAX_ATTEMPTS: usize = 6_000;
/// lettre's own timeout covers only the connection, not a server that stops answering.
const SEND_TIMEOUT: Duration = Duration::from_secs(120);

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum DispatchEvent {
    StopRefused { stop_id: Uuid },
    StopPartial { stop_id: Uuid },
    OrderShortPacked { packing_order_id: Uuid },
    ConflictRecorded { conflict_id: Uuid },
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct DispatchAlert {
    id: Uuid,
    driver_id: Uuid,
    events: Vec<DispatchEvent>,
}

/// Enqueues one mail about `events`. Pass the transaction that stores them, so that the job
/// commits with them or not at all.
pub async fn enqueue_dispatch_alert(
    transaction: &mut PgConnection,
    driver_id: Uuid,
    events: Vec<DispatchEvent>,
) -> ApiResult<()> {
    if events.is_empty() {
        return Ok(());
    }
    let alert = DispatchAlert {
        id: Uuid::new_v4(),
        driver_id,
        events,
    };
    let arguments = serde_json::to_vec(&alert).context("cannot serialize the alert")?;
    let task = TaskBuilder::new(arguments)
        .max_attempts(MAX_ATTEMPTS)
        .build();
    apalis_postgres::queries::push_tasks(transaction, QUEUE, vec![task])
        .await
        .map_err(|error| match error {
            apalis_postgres::Error::Database(error) => error.into(),
            error => ApiError::Internal(error.into()),
        })
}

pub async fn run_job(
    alert: DispatchAlert,
    pool: Data<PgPool>,
    mail: Data<Option<MailConfig>>,
) -> Result<(), BoxDynError> {
    let Some(mail) = &*mail else {
        tracing::info!(alert_id = %alert.id, "dispatch alert skipped: SMTP_URL is not set");
        return Ok(());
    };
    send_alert(&pool, mail, &alert).await.map_err(|error| {
        tracing::warn!(alert_id = %alert.id, "dispatch alert failed: {error:#}");
        error.into()
    })
}

async fn send_alert(pool: &PgPool, mail: &MailConfig, alert: &DispatchAlert) -> Result<()> {
    let driver = sqlx::query!(
        "SELECT d.display_name, o.dispatch_email
         FROM driver d JOIN organization o ON o.id = d.org_id
         WHERE d.id = $1",
        alert.driver_id
    )
    .fetch_one(pool)
    .await?;
    let Some(dispatch_email) = driver.dispatch_email else {
        tracing::info!(alert_id = %alert.id, "dispatch alert skipped: dispatch_email is not set");
        return Ok(());
    };

    let content = compose_alert(pool, &driver.display_name, &alert.events).await?;
    let message = Message::builder()
        // Stable across retries, so that a mailbox can discard a second delivery.
        .message_id(Some(format!(
            "<{}@{}>",
            alert.id,
            mail.from_address.email.domain()
        )))
        .from(mail.from_address.clone())
        .to(dispatch_email
            .parse::<Mailbox>()
            .context("dispatch_email is invalid")?)
        .subject(content.subject)
        .header(ContentType::TEXT_PLAIN)
        .body(content.body)?;
    tokio::time::timeout(SEND_TIMEOUT, mail.transport.send(message)).await??;
    tracing::info!(alert_id = %alert.id, "dispatch alert sent");
    Ok(())
}

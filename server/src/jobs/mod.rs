//! Background jobs on apalis, queued in PostgreSQL.

mod maintenance;

use std::time::Duration;

use apalis::layers::retry::backoff::{ExponentialBackoffMaker, MakeBackoff};
use apalis::layers::retry::{HasherRng, RetryPolicy};
use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use apalis_postgres::PostgresStorage;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

pub use self::maintenance::run_maintenance;
use crate::state::AppState;
use crate::{mail, photos};

const QUEUE_NAME: &str = "etappe";
const MAX_RETRY_COUNT: usize = 24;
const MIN_RETRY_DELAY: Duration = Duration::from_millis(500);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(5);
const RETRY_JITTER: f64 = 0.2;
const POLL_INTERVAL: Duration = Duration::from_secs(5);
/// The job of a killed process is requeued after ten of these intervals.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(6);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);
const EVERY_TEN_MINUTES: &str = "0 */10 * * * *";

/// apalis stores payloads unencrypted, so they hold only random IDs, and never a user's.
#[derive(Clone, Deserialize, Serialize)]
pub(crate) enum Job {
    SendMail { mail_id: Uuid },
    DeleteObjects { keys: Vec<Uuid> },
}

/// The job runs only if `transaction` commits.
pub(crate) async fn enqueue_job(transaction: &mut PgConnection, job: &Job) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(job)?).build();
    Ok(apalis_postgres::queries::push_tasks(transaction, QUEUE_NAME, vec![task]).await?)
}

pub(crate) async fn run_workers(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    let backoff = ExponentialBackoffMaker::new(MIN_RETRY_DELAY, MAX_RETRY_DELAY, RETRY_JITTER, HasherRng::default())?
        .make_backoff();
    let schedule: cron::Schedule = EVERY_TEN_MINUTES.parse()?;
    let maintenance_state = state.clone();

    Monitor::new()
        .register(move |_| {
            let config = apalis_postgres::Config::default().queue(QUEUE_NAME).heartbeat_interval(HEARTBEAT_INTERVAL);
            let backend = PostgresStorage::<Job>::new(&state.pool)
                .with_config(config)
                .with_pubsub()
                .poll_with_strategy(Strategy::new().interval(POLL_INTERVAL));
            // Under a reused name, the jobs of a killed worker would stay locked by its successor.
            WorkerBuilder::new(format!("queue-{}", Uuid::new_v4()))
                .backend(backend)
                .retry(RetryPolicy::retries(MAX_RETRY_COUNT).with_backoff(backoff.clone()))
                .data(state.clone())
                .build(handle_job)
        })
        .register(move |_| {
            WorkerBuilder::new("maintenance")
                .backend(CronScheduler::new(schedule.clone()))
                .data(maintenance_state.clone())
                .build(handle_tick)
        })
        // A worker exits when PostgreSQL is unreachable.
        .should_restart({
            let shutdown = shutdown.clone();
            move |_, _| !shutdown.is_cancelled()
        })
        .with_terminator(async { tokio::time::sleep(SHUTDOWN_TIMEOUT).await })
        .run_with_signal(async {
            shutdown.cancelled().await;
            Ok(())
        })
        .await?;
    Ok(())
}

async fn handle_job(job: Job, state: Data<AppState>) -> Result<(), BoxDynError> {
    let result = match job {
        Job::SendMail { mail_id } => mail::send_queued_mail(&state, mail_id).await,
        Job::DeleteObjects { keys } => photos::delete_objects(&state, &keys).await,
    };
    Ok(result.inspect_err(|error| tracing::warn!(error = format!("{error:#}"), "job failed"))?)
}

async fn handle_tick(_: Tick, state: Data<AppState>) {
    if let Err(error) = run_maintenance(&state).await {
        tracing::error!(error = format!("{error:#}"), "maintenance failed");
    }
}

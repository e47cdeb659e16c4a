//! The process lifecycle: HTTP, jobs and the event listener start and stop together.

use std::net::SocketAddr;
use std::process::ExitCode;

use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::state::AppState;
use crate::{events, jobs};

/// Below `warn`, libraries log statements and protocol traffic, which can hold personal data.
pub const DEFAULT_LOG_FILTER: &str = "warn,etappe_server=info";

/// Serves until `shutdown_signal` completes, then lets running requests and jobs finish.
pub async fn serve(
    listener: TcpListener,
    router: Router,
    state: AppState,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()> {
    let shutdown = CancellationToken::new();
    let _shutdown_on_drop = shutdown.clone().drop_guard();
    let event_listener = events::connect_listener(&state.pool).await?;
    tokio::spawn(shutdown.clone().run_until_cancelled_owned(events::forward_events(state.clone(), event_listener)));
    let workers = tokio::spawn(jobs::run_workers(state, shutdown.clone()));

    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(shutdown_signal)
        .await?;

    shutdown.cancel();
    workers.await?
}

/// Completes on SIGINT or SIGTERM.
pub async fn wait_for_signal() {
    let mut terminate = signal(SignalKind::terminate()).expect("the runtime has a signal driver");
    tokio::select! {
        _ = terminate.recv() => {}
        _ = tokio::signal::ctrl_c() => {}
    }
    tracing::info!("shutting down");
}

/// Prints an error as one line, without a backtrace.
pub fn report_exit(result: anyhow::Result<()>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

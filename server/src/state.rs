use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use webauthn_rs::Webauthn;

use crate::config::Config;
use crate::encryption::ServerKey;
use crate::events::EventHub;
use crate::mail::Mailer;
use crate::object_store::ObjectStore;

/// The dependencies that differ between the production, dev and test entry points.
pub struct Services {
    pub mailer: Arc<dyn Mailer>,
    pub object_store: Arc<dyn ObjectStore>,
    pub webauthn: Webauthn,
}

/// What handlers and jobs share. Cloning it is cheap.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub pool: PgPool,
    pub(crate) config: Config,
    pub(crate) services: Services,
    pub(crate) server_key: ServerKey,
    pub(crate) event_hub: EventHub,
}

impl AppState {
    pub async fn new(pool: PgPool, config: Config, services: Services) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            server_key: ServerKey::load_or_create(&pool, &config.key_ring).await?,
            event_hub: EventHub::default(),
            pool,
            config,
            services,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}

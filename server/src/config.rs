//! Configuration from the environment. No secret or address has a default.

use std::fmt::Display;
use std::str::FromStr;

use anyhow::anyhow;
use ipnet::IpNet;

use crate::accounts::{AppIdentity, TokenKeys};
use crate::encryption::KeyRing;
use crate::limits::ResourceLimits;
use crate::mail::EmailAddress;

const DEFAULT_CLIENT_REQUEST_LIMIT: i32 = 100;

pub struct Config {
    pub key_ring: KeyRing,
    pub token_keys: TokenKeys,
    /// Peers whose `X-Forwarded-For` header is trusted.
    pub trusted_proxies: Vec<IpNet>,
    /// Credential requests and invite code attempts that one client address may make in 10 minutes.
    pub client_request_limit: i32,
    /// Receives reports of group posts.
    pub operator_email: EmailAddress,
    pub app_identity: AppIdentity,
    pub limits: ResourceLimits,
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        Ok(Self {
            key_ring: read_variable("MASTER_KEYS")?,
            token_keys: read_variable("TOKEN_SECRET")?,
            trusted_proxies: read_list_variable("TRUSTED_PROXIES")?,
            client_request_limit: read_optional_variable("CLIENT_REQUEST_LIMIT")?
                .unwrap_or(DEFAULT_CLIENT_REQUEST_LIMIT),
            operator_email: read_variable("OPERATOR_EMAIL")?,
            app_identity: AppIdentity {
                apple_app_id: read_variable("APPLE_APP_ID")?,
                android_package: read_variable("ANDROID_PACKAGE")?,
                android_fingerprints: read_list_variable("ANDROID_CERTIFICATE_FINGERPRINTS")?,
            },
            limits: ResourceLimits::default(),
        })
    }
}

pub fn read_variable<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    read_optional_variable(name)?.ok_or_else(|| anyhow!("{name} is not set"))
}

pub fn read_optional_variable<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Option<T>> {
    let value = std::env::var(name).ok().filter(|value| !value.trim().is_empty());
    value.map(|value| parse_value(name, &value)).transpose()
}

fn read_list_variable<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Vec<T>> {
    read_variable::<String>(name)?.split(',').map(|item| parse_value(name, item)).collect()
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value.trim().parse().map_err(|error| anyhow!("{name}: {error}"))
}

mod accounts;
mod app;
mod authenticator;
mod client;
mod concurrency;
mod database;
mod fakes;
mod group;
mod logs;
mod operations;
mod photos;
mod process;
mod records;
mod socket;
mod tables;

use std::time::Duration;

pub use reqwest::{Method, StatusCode};
pub use serde_json::{Value, json};
pub use uuid::Uuid;

pub use self::accounts::*;
pub use self::app::*;
pub use self::authenticator::*;
pub use self::client::*;
pub use self::database::*;
pub use self::fakes::*;
pub use self::group::*;
pub use self::logs::*;
pub use self::operations::*;
pub use self::photos::*;
pub use self::process::*;
pub use self::records::*;
pub use self::socket::*;

/// Only a failing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

pub async fn wait_for<T>(mut poll: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            match poll().await {
                Some(value) => return value,
                None => tokio::time::sleep(POLL_INTERVAL).await,
            }
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling).await.expect("the condition was not met before the timeout")
}

pub async fn wait_until(mut is_met: impl AsyncFnMut() -> bool) {
    wait_for(async || is_met().await.then_some(())).await;
}

pub fn get_string(value: &Value) -> String {
    value.as_str().unwrap_or_else(|| panic!("expected a string, got {value}")).to_owned()
}

/// Returns the value at `pointer` of each element of `array`.
pub fn collect_values(array: &Value, pointer: &str) -> Vec<Value> {
    array.as_array().unwrap().iter().map(|element| element.pointer(pointer).cloned().unwrap_or_default()).collect()
}

pub fn merge_objects(base: &Value, overrides: Value) -> Value {
    let mut merged = base.as_object().unwrap().clone();
    merged.extend(overrides.as_object().unwrap().clone());
    merged.into()
}

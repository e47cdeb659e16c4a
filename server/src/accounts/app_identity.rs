//! What links the apps to this server's domain, so that iOS and Android let them use its passkeys.

use std::str::FromStr;

use anyhow::{Context, ensure};
use axum::extract::State;
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde_json::{Value, json};
use url::Url;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::http::Json;
use crate::state::AppState;

pub struct AppIdentity {
    /// `<team ID>.<bundle identifier>`
    pub apple_app_id: String,
    pub android_package: String,
    pub android_fingerprints: Vec<CertificateFingerprint>,
}

/// The SHA-256 hash of an Android signing certificate, parsed from `AB:CD:...`.
pub struct CertificateFingerprint([u8; 32]);

impl CertificateFingerprint {
    fn to_hex(&self) -> String {
        self.0.map(|byte| format!("{byte:02X}")).join(":")
    }

    fn to_origin(&self) -> Result<Url, url::ParseError> {
        format!("android:apk-key-hash:{}", BASE64_URL_SAFE_NO_PAD.encode(self.0)).parse()
    }
}

impl FromStr for CertificateFingerprint {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let bytes: Option<Vec<u8>> = text.split(':').map(|pair| u8::from_str_radix(pair, 16).ok()).collect();
        let bytes = bytes.and_then(|bytes| bytes.try_into().ok());
        bytes.map(Self).with_context(|| format!("{text:?} must be 32 hexadecimal bytes separated by colons"))
    }
}

/// The host of `public_url` becomes the relying party ID. Changing it invalidates every passkey.
pub fn create_webauthn(public_url: &Url, identity: &AppIdentity) -> anyhow::Result<Webauthn> {
    ensure!(public_url.scheme() == "https", "must be an https URL, got {public_url}");
    let domain = public_url.domain().context("must have a domain name")?;
    let mut builder = WebauthnBuilder::new(domain, public_url)?.rp_name("Etappe");
    for fingerprint in &identity.android_fingerprints {
        builder = builder.append_allowed_origin(&fingerprint.to_origin()?);
    }
    Ok(builder.build()?)
}

/// Fetched by Apple to associate the iOS app with this domain.
#[utoipa::path(get, path = "/.well-known/apple-app-site-association", operation_id = "getAppleAssociation",
    security(()), responses((status = 200, body = Value)))]
pub async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    Json(json!({ "webcredentials": { "apps": [state.config.app_identity.apple_app_id] } }))
}

/// Fetched by Google to associate the Android app with this domain.
#[utoipa::path(get, path = "/.well-known/assetlinks.json", operation_id = "getAndroidAssetLinks",
    security(()), responses((status = 200, body = Value)))]
pub async fn get_android_asset_links(State(state): State<AppState>) -> Json<Value> {
    let identity = &state.config.app_identity;
    let fingerprints: Vec<String> = identity.android_fingerprints.iter().map(CertificateFingerprint::to_hex).collect();
    Json(json!([{
        "relation": ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": identity.android_package,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}

use crate::support::*;

#[tokio::test]
async fn apple_association_names_app() {
    let app = TestApp::start().await;

    let association = app.anonymous.get("/.well-known/apple-app-site-association").await.into_json();

    assert_eq!(association, json!({ "webcredentials": { "apps": ["TEAMID0000.example.etappe"] } }));
}

#[tokio::test]
async fn android_asset_links_name_package_and_certificate() {
    let app = TestApp::start().await;

    let links = app.anonymous.get("/.well-known/assetlinks.json").await.into_json();

    assert_eq!(links[0]["target"]["package_name"], "example.etappe");
    assert_eq!(links[0]["target"]["sha256_cert_fingerprints"], json!([create_android_fingerprint()]));
}

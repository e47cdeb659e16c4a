use crate::support::*;

#[test]
fn committed_document_is_current() {
    let document = etappe_server::http::create_openapi().to_pretty_json().unwrap();

    assert!(COMMITTED_DOCUMENT.trim_end() == document, "openapi.json is stale; run `npm run generate:api`");
}

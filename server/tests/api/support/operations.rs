//! The operations of the committed OpenAPI document.

use super::*;

pub const COMMITTED_DOCUMENT: &str = include_str!("../../../openapi.json");

pub struct Operation {
    pub method: Method,
    pub path: String,
    pub is_public: bool,
    pub has_json_body: bool,
}

impl Operation {
    pub fn build_request(&self, client: &Client) -> reqwest::RequestBuilder {
        let id = Uuid::new_v4().to_string();
        client.build_request(self.method.clone(), &self.path.replace("{id}", &id).replace("{key}", &id))
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(COMMITTED_DOCUMENT).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation["security"] == json!([{}]),
                has_json_body: operation["requestBody"]["content"]["application/json"].is_object(),
            });
        }
    }
    operations
}

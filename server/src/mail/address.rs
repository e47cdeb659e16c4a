use std::fmt;
use std::str::FromStr;

use serde::{Deserialize, Serialize};

use crate::validation::{FieldError, check_field, check_text};

const MAX_ADDRESS_LENGTH: usize = 254;

/// A valid address, trimmed and in lower case.
#[derive(Clone, Deserialize, Serialize)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for EmailAddress {
    type Err = FieldError;

    fn from_str(text: &str) -> Result<Self, FieldError> {
        let address = text.trim().to_lowercase();
        check_text("email", &address, MAX_ADDRESS_LENGTH)?;
        let is_valid = address.parse::<lettre::Address>().is_ok_and(|parsed| parsed.domain().contains('.'));
        check_field("email", is_valid, "must be an e-mail address")?;
        Ok(Self(address))
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

//! Checks of single request fields. Lengths count Unicode code points, as the app does.

use std::fmt::Display;
use std::ops::RangeInclusive;

#[derive(Debug, thiserror::Error)]
#[error("{field} {requirement}")]
pub struct FieldError {
    /// The field's name in JSON.
    pub field: &'static str,
    requirement: String,
}

pub type FieldResult = Result<(), FieldError>;

impl FieldError {
    pub fn new(field: &'static str, requirement: impl Display) -> Self {
        Self { field, requirement: requirement.to_string() }
    }
}

pub fn check_field(field: &'static str, is_valid: bool, requirement: impl Display) -> FieldResult {
    if is_valid { Ok(()) } else { Err(FieldError::new(field, requirement)) }
}

pub fn check_text(field: &'static str, text: &str, max_length: usize) -> FieldResult {
    check_field(field, text.chars().count() <= max_length, format_args!("must have at most {max_length} characters"))
}

pub fn check_optional_text(field: &'static str, text: &Option<String>, max_length: usize) -> FieldResult {
    check_text(field, text.as_deref().unwrap_or_default(), max_length)
}

pub fn check_required_text(field: &'static str, text: &str, max_length: usize) -> FieldResult {
    check_field(field, !text.trim().is_empty(), "must not be blank")?;
    check_text(field, text, max_length)
}

pub fn check_range<T: PartialOrd + Display>(field: &'static str, value: T, range: RangeInclusive<T>) -> FieldResult {
    check_field(field, range.contains(&value), format_args!("must be between {} and {}", range.start(), range.end()))
}

pub fn check_decimal_count(field: &'static str, value: f64, max_count: i32) -> FieldResult {
    let scaled = value * 10_f64.powi(max_count);
    // The tolerance covers binary rounding: 68.04 * 100 is 6804.000000000001.
    check_field(field, (scaled - scaled.round()).abs() < 1e-6, format_args!("must have at most {max_count} decimals"))
}

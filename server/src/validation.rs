use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_NAME_LENGTH;

pub fn check_max_length(field: &str, value: &str, max_length: usize) -> ApiResult<()> {
    if value.chars().count() > max_length {
        return Err(ApiError::LimitExceeded(format!(
            "{field}: exceeds the limit of {max_length} characters"
        )));
    }
    Ok(())
}

pub fn check_no_control_characters(field: &str, value: &str) -> ApiResult<()> {
    match value.chars().find(|character| character.is_control()) {
        Some(character) => Err(ApiError::InvalidRequest(format!(
            "{field}: contains the control character U+{:04X}",
            u32::from(character)
        ))),
        None => Ok(()),
    }
}

/// Trims a required, single-line value.
pub fn parse_name<'a>(field: &str, value: &'a str) -> ApiResult<&'a str> {
    let value = value.trim();
    if value.is_empty() {
        return Err(ApiError::InvalidRequest(format!(
            "{field}: must not be empty"
        )));
    }
    check_max_length(field, value, MAX_NAME_LENGTH)?;
    check_no_control_characters(field, value)?;
    Ok(value)
}

/// Like [`parse_name`], but a blank value is `None`.
pub fn parse_optional_name<'a>(field: &str, value: Option<&'a str>) -> ApiResult<Option<&'a str>> {
    value
        .filter(|value| !value.trim().is_empty())
        .map(|value| parse_name(field, value))
        .transpose()
}

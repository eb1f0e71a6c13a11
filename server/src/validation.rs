use chrono::{DateTime, Datelike, Timelike, Utc};

use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_NAME_LENGTH, YEAR_RANGE};

pub fn check_count(field: &str, count: usize, max_count: usize, noun: &str) -> ApiResult<()> {
    if count > max_count {
        return Err(ApiError::LimitExceeded(format!(
            "{field}: exceeds the limit of {max_count} {noun}"
        )));
    }
    Ok(())
}

pub fn check_max_length(field: &str, value: &str, max_length: usize) -> ApiResult<()> {
    check_count(field, value.chars().count(), max_length, "characters")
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

/// Accepts any date or time that can be stored, because a device's clock may be far off.
pub fn check_year(field: &str, value: impl Datelike) -> ApiResult<()> {
    if !YEAR_RANGE.contains(&value.year()) {
        return Err(ApiError::InvalidRequest(format!(
            "{field}: the year must be in {YEAR_RANGE:?}"
        )));
    }
    Ok(())
}

pub fn check_time(field: &str, time: DateTime<Utc>) -> ApiResult<()> {
    // chrono reads a 60th second as a leap second, which PostgreSQL does not always accept.
    if time.nanosecond() >= 1_000_000_000 {
        return Err(ApiError::InvalidRequest(format!(
            "{field}: the second must be below 60"
        )));
    }
    check_year(field, time)
}

pub fn check_position(field: &str, lat: f64, lng: f64) -> ApiResult<()> {
    if lat.abs() > 90.0 || lng.abs() > 180.0 {
        return Err(ApiError::InvalidRequest(format!(
            "{field}: latitude must be within ±90 and longitude within ±180, not {lat}, {lng}"
        )));
    }
    Ok(())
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

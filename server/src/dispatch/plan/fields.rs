//! Parsers for the fields of a plan. Every error starts with the field's path.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};

use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_CODE_LENGTH, MAX_NOTE_LENGTH};
use crate::validation::{check_max_length, check_no_control_characters, parse_optional_name};

/// Excludes two-digit years, and the year 1 that some systems send in place of null.
const VALID_YEARS: RangeInclusive<i32> = 1971..=9999;
/// RFC 3339, also with PostgreSQL's offset of whole hours, or without seconds as Java prints it.
const TIME_FORMATS: [&str; 2] = ["%F %T%.f%#z", "%F %R%#z"];

/// The location of an object in the request body, such as `work_orders[0].stops[2].`.
#[derive(Clone)]
pub struct FieldPath(String);

impl FieldPath {
    pub const ROOT: Self = Self(String::new());

    pub fn join_element(&self, list_name: &str, index: usize) -> Self {
        Self(format!("{}{list_name}[{index}].", self.0))
    }

    pub fn join(&self, field_name: &str) -> String {
        format!("{}{field_name}", self.0)
    }

    pub fn reject(&self, field_name: &str, reason: &str) -> ApiError {
        reject_field(&self.join(field_name), reason)
    }
}

fn reject_field(field: &str, reason: &str) -> ApiError {
    ApiError::InvalidRequest(format!("{field}: {reason}"))
}

pub fn parse_quantity(field: &str, value: i32) -> ApiResult<i32> {
    if value < 0 {
        return Err(reject_field(field, "must not be negative"));
    }
    Ok(value)
}

/// Joins the words of a value with single spaces. A blank value is `None`.
pub fn parse_line(field: &str, value: Option<&str>) -> ApiResult<Option<String>> {
    let words: Vec<&str> = value.unwrap_or_default().split_whitespace().collect();
    Ok(parse_optional_name(field, Some(&words.join(" ")))?.map(str::to_owned))
}

/// Trims a value that may span lines. A blank value is `None`.
pub fn parse_text(field: &str, value: Option<&str>) -> ApiResult<Option<String>> {
    let text = value.unwrap_or_default().trim().replace("\r\n", "\n");
    check_max_length(field, &text, MAX_NOTE_LENGTH)?;
    check_no_control_characters(field, &text.replace(['\n', '\r', '\t'], ""))?;
    Ok(Some(text).filter(|text| !text.is_empty()))
}

/// Drops padding, case and separators such as GS1's, all of which a phone ignores when it matches.
pub fn normalize_code(value: &str) -> String {
    value.replace(char::is_control, "").trim().to_uppercase()
}

pub fn parse_code(field: &str, value: &str) -> ApiResult<String> {
    let code = normalize_code(value);
    check_max_length(field, &code, MAX_CODE_LENGTH)?;
    if !code.contains(char::is_alphanumeric) {
        return Err(reject_field(field, "must contain a letter or a digit"));
    }
    Ok(code)
}

pub fn parse_date(field: &str, value: &str) -> ApiResult<NaiveDate> {
    value
        .trim()
        .parse::<NaiveDate>()
        .ok()
        .filter(|date| VALID_YEARS.contains(&date.year()))
        .ok_or_else(|| reject_field(field, "must be a date after 1970 in the form YYYY-MM-DD"))
}

/// A blank value is `None`. A time without an offset is refused, because its zone is unknown.
pub fn parse_time(field: &str, value: Option<&str>) -> ApiResult<Option<DateTime<Utc>>> {
    let Some(value) = value.map(str::trim).filter(|value| !value.is_empty()) else {
        return Ok(None);
    };
    let value = value.replace('T', " ");
    TIME_FORMATS
        .iter()
        .find_map(|format| DateTime::parse_from_str(&value, format).ok())
        // Whole seconds, which also keeps a leap second within its year.
        .and_then(|time| DateTime::from_timestamp(time.timestamp(), 0))
        .filter(|time| VALID_YEARS.contains(&time.year()))
        .map(Some)
        .ok_or_else(|| {
            let reason =
                "must be a time after 1970 with a UTC offset, such as 2030-01-31T09:00:00-06:00";
            reject_field(field, reason)
        })
}

/// Returns `(lat, lng)`. Systems send 0, 0 for an address that they have not geocoded.
pub fn parse_coordinates(
    path: &FieldPath,
    lat: Option<f64>,
    lng: Option<f64>,
) -> ApiResult<Option<(f64, f64)>> {
    match (lat, lng) {
        (None, None) | (Some(0.0), Some(0.0)) => Ok(None),
        (None, Some(_)) => Err(path.reject("lat", "is required when lng is set")),
        (Some(_), None) => Err(path.reject("lng", "is required when lat is set")),
        (Some(lat), _) if lat.abs() > 90.0 => Err(path.reject("lat", "must be from -90 to 90")),
        (_, Some(lng)) if lng.abs() > 180.0 => Err(path.reject("lng", "must be from -180 to 180")),
        (Some(lat), Some(lng)) => Ok(Some((lat, lng))),
    }
}

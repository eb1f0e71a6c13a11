//! Keyset pagination.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};
use crate::limits::{DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE};

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The page size, from 1 to 1,000. The default is 100.
    limit: Option<u32>,
    /// The `next_cursor` of the previous page.
    cursor: Option<String>,
}

impl PageQuery {
    /// The value for SQL's `LIMIT`: one row more than the page, to learn whether another follows.
    pub fn get_fetch_limit(&self) -> ApiResult<i64> {
        match self.limit.unwrap_or(DEFAULT_PAGE_SIZE) {
            limit @ 1..=MAX_PAGE_SIZE => Ok(i64::from(limit) + 1),
            _ => Err(ApiError::LimitExceeded(format!(
                "limit: must be from 1 to {MAX_PAGE_SIZE}"
            ))),
        }
    }

    pub fn parse_cursor<T: std::str::FromStr>(&self) -> ApiResult<Option<T>> {
        let cursor = self.cursor.as_deref().map(str::parse).transpose();
        cursor.map_err(|_| ApiError::InvalidRequest("cursor: is not a next_cursor value".into()))
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from the rows of a query whose `LIMIT` was `fetch_limit`.
    pub fn new(mut items: Vec<T>, fetch_limit: i64, get_cursor: impl Fn(&T) -> String) -> Self {
        let mut next_cursor = None;
        if usize::try_from(fetch_limit) == Ok(items.len()) {
            items.pop();
            next_cursor = items.last().map(get_cursor);
        }
        Self { items, next_cursor }
    }
}

use std::collections::HashMap;

use uuid::Uuid;

use super::fields::FieldPath;
use crate::error::{ApiError, ApiResult};

/// The ids of one table in a plan, with the path of the object that has each.
#[derive(Default)]
pub struct PlanIds(HashMap<Uuid, FieldPath>);

impl PlanIds {
    pub fn insert(&mut self, id: Uuid, path: &FieldPath) -> ApiResult<()> {
        match self.0.insert(id, path.clone()) {
            Some(first_path) => {
                let reason = format!("must be unique, but equals {}", first_path.join("id"));
                Err(path.reject("id", &reason))
            }
            None => Ok(()),
        }
    }

    pub fn contains(&self, id: Uuid) -> bool {
        self.0.contains_key(&id)
    }

    pub fn to_vec(&self) -> Vec<Uuid> {
        self.0.keys().copied().collect()
    }

    pub fn get_path(&self, id: Uuid) -> &FieldPath {
        static ROOT: FieldPath = FieldPath::ROOT;
        self.0.get(&id).unwrap_or(&ROOT)
    }

    /// Fails if a query found `foreign_id`: one of these ids that another organization has.
    pub fn check_available(&self, foreign_id: Option<Uuid>) -> ApiResult<()> {
        foreign_id.map_or(Ok(()), |id| Err(reject_id(self.get_path(id))))
    }
}

pub fn reject_id(path: &FieldPath) -> ApiError {
    ApiError::IdInUse(format!("{}: is already in use", path.join("id")))
}

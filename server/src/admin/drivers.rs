use actix_web::{HttpResponse, get, patch, post, web};
use serde::{Deserialize, Deserializer, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::store_password_hash;
use crate::auth::{AdminKey, PasswordHasher, check_new_password, normalize_identifier};
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::pagination::{Page, PageQuery};
use crate::validation::{parse_name, parse_optional_name};

#[derive(Serialize, ToSchema)]
pub struct DriverAccount {
    id: Uuid,
    username: String,
    display_name: String,
    #[schema(required)]
    vehicle_id: Option<String>,
    active: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct CreateDriverRequest {
    /// Stored in lower case, and unique within the organization.
    username: String,
    /// From 8 to 256 characters.
    password: String,
    display_name: String,
    vehicle_id: Option<String>,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct UpdateDriverRequest {
    username: Option<String>,
    display_name: Option<String>,
    /// Null removes the vehicle.
    #[serde(default, deserialize_with = "deserialize_present")]
    vehicle_id: Option<Option<String>>,
    /// False disables the driver and ends their sessions; true enables them again.
    active: Option<bool>,
}

/// Tells an explicit null, `Some(None)`, from an omitted field.
fn deserialize_present<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<String>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

/// Creates a driver who can sign in.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    request_body = CreateDriverRequest,
    responses((status = CREATED, body = DriverAccount))
)]
#[post("/admin/drivers")]
pub async fn create_driver(
    key: AdminKey,
    pool: web::Data<PgPool>,
    password_hasher: web::Data<PasswordHasher>,
    JsonBody(request): JsonBody<CreateDriverRequest>,
) -> ApiResult<HttpResponse> {
    let username = parse_username(&request.username)?;
    let display_name = parse_name("display_name", &request.display_name)?;
    let vehicle_id = parse_optional_name("vehicle_id", request.vehicle_id.as_deref())?;
    check_new_password(&request.password)?;
    let password_hash = password_hasher.hash_password(&request.password).await?;

    let mut transaction = pool.begin().await?;
    let driver = sqlx::query_as!(
        DriverAccount,
        "INSERT INTO driver (org_id, auth_user_id, display_name, vehicle_id)
         VALUES ($1, $2, $3, $4)
         RETURNING id, auth_user_id AS username, display_name, vehicle_id, active",
        key.org_id,
        username,
        display_name,
        vehicle_id,
    )
    .fetch_one(&mut *transaction)
    .await
    .map_err(map_username_conflict)?;
    store_password_hash(&mut *transaction, driver.id, &password_hash).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(driver))
}

/// Lists the organization's drivers, disabled ones included.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<DriverAccount>))
)]
#[get("/admin/drivers")]
pub async fn list_drivers(
    key: AdminKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<DriverAccount>>> {
    find_driver_page(&pool, key.org_id, &query)
        .await
        .map(web::Json)
}

pub async fn find_driver_page(
    pool: &PgPool,
    org_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<DriverAccount>> {
    let fetch_limit = query.get_fetch_limit()?;
    let drivers = sqlx::query_as!(
        DriverAccount,
        "SELECT id, auth_user_id AS username, display_name, vehicle_id, active
         FROM driver
         WHERE org_id = $1 AND ($2::uuid IS NULL OR id > $2)
         ORDER BY id
         LIMIT $3",
        org_id,
        query.parse_cursor::<Uuid>()?,
        fetch_limit,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::new(drivers, fetch_limit, |driver| {
        driver.id.to_string()
    }))
}

/// Reads one driver.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    responses((status = OK, body = DriverAccount))
)]
#[get("/admin/drivers/{id}")]
pub async fn get_driver(
    key: AdminKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<DriverAccount>> {
    let driver = sqlx::query_as!(
        DriverAccount,
        "SELECT id, auth_user_id AS username, display_name, vehicle_id, active
         FROM driver WHERE org_id = $1 AND id = $2",
        key.org_id,
        *id,
    )
    .fetch_optional(pool.get_ref())
    .await?;
    driver.map(web::Json).ok_or(ApiError::NotFound("driver"))
}

/// Changes, disables or enables a driver.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    request_body = UpdateDriverRequest,
    responses((status = OK, body = DriverAccount))
)]
#[patch("/admin/drivers/{id}")]
pub async fn update_driver(
    key: AdminKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    JsonBody(request): JsonBody<UpdateDriverRequest>,
) -> ApiResult<web::Json<DriverAccount>> {
    let username = request
        .username
        .as_deref()
        .map(parse_username)
        .transpose()?;
    let display_name = request.display_name.as_deref();
    let display_name = display_name
        .map(|name| parse_name("display_name", name))
        .transpose()?;
    let vehicle_id = request.vehicle_id.as_ref().and_then(Option::as_deref);
    let driver = sqlx::query_as!(
        DriverAccount,
        "UPDATE driver
         SET auth_user_id = coalesce($3, auth_user_id),
             display_name = coalesce($4, display_name),
             vehicle_id = CASE WHEN $5 THEN $6 ELSE vehicle_id END,
             active = coalesce($7, active)
         WHERE org_id = $1 AND id = $2
         RETURNING id, auth_user_id AS username, display_name, vehicle_id, active",
        key.org_id,
        *id,
        username,
        display_name,
        request.vehicle_id.is_some(),
        parse_optional_name("vehicle_id", vehicle_id)?,
        request.active,
    )
    .fetch_optional(pool.get_ref())
    .await
    .map_err(map_username_conflict)?;
    driver.map(web::Json).ok_or(ApiError::NotFound("driver"))
}

fn parse_username(username: &str) -> ApiResult<String> {
    parse_name("username", &normalize_identifier(username)).map(str::to_owned)
}

fn map_username_conflict(error: sqlx::Error) -> ApiError {
    match error
        .as_database_error()
        .and_then(|error| error.constraint())
    {
        Some("driver_username_key") => ApiError::UsernameInUse,
        _ => error.into(),
    }
}

//! Organizations are managed from the command line.

use anyhow::{Context, Result, ensure};
use lettre::Address;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{ApiKeyRole, issue_api_key};
use crate::validation::{parse_name, parse_optional_name};

#[derive(Debug, Serialize, ToSchema)]
pub struct Organization {
    pub id: Uuid,
    pub code: String,
    pub name: String,
    #[schema(required)]
    pub dispatch_phone: Option<String>,
}

#[derive(clap::Args)]
pub struct DispatchContact {
    /// The address that receives mail about refusals, shortfalls and conflicts
    #[arg(long)]
    dispatch_email: Option<String>,
    /// The number that drivers call from the app
    #[arg(long)]
    dispatch_phone: Option<String>,
}

impl DispatchContact {
    fn parse_email(&self) -> Result<Option<&str>> {
        let email = parse_optional_name("--dispatch-email", self.dispatch_email.as_deref())?;
        if let Some(email) = email {
            email
                .parse::<Address>()
                .context("--dispatch-email is not an e-mail address")?;
        }
        Ok(email)
    }

    fn parse_phone(&self) -> Result<Option<&str>> {
        Ok(parse_optional_name(
            "--dispatch-phone",
            self.dispatch_phone.as_deref(),
        )?)
    }
}

#[derive(Serialize)]
pub struct CreatedOrganization {
    organization_id: Uuid,
    admin_api_key: String,
    dispatch_api_key: String,
}

#[derive(Serialize)]
pub struct RotatedApiKey {
    api_key: String,
}

pub async fn create_organization(
    pool: &PgPool,
    code: &str,
    name: &str,
    contact: &DispatchContact,
) -> Result<CreatedOrganization> {
    let code = parse_name("--code", code)?;
    // PostgreSQL folds the case of other letters differently in each locale.
    ensure!(
        code.bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"-_.".contains(&byte)),
        "--code may contain only ASCII letters, digits, '-', '_' and '.'"
    );

    let mut transaction = pool.begin().await?;
    let organization_id = sqlx::query_scalar!(
        "INSERT INTO organization (code, name, dispatch_email, dispatch_phone)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING
         RETURNING id",
        code,
        parse_name("--name", name)?,
        contact.parse_email()?,
        contact.parse_phone()?,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("an organization with the code {code:?} already exists"))?;
    let created = CreatedOrganization {
        organization_id,
        admin_api_key: issue_api_key(&mut *transaction, organization_id, ApiKeyRole::Admin).await?,
        dispatch_api_key: issue_api_key(&mut *transaction, organization_id, ApiKeyRole::Dispatch)
            .await?,
    };
    transaction.commit().await?;
    Ok(created)
}

pub async fn update_organization(
    pool: &PgPool,
    code: &str,
    name: Option<&str>,
    contact: &DispatchContact,
) -> Result<()> {
    sqlx::query!(
        "UPDATE organization
         SET name = coalesce($2, name),
             dispatch_email = CASE WHEN $3 THEN $4 ELSE dispatch_email END,
             dispatch_phone = CASE WHEN $5 THEN $6 ELSE dispatch_phone END
         WHERE id = $1",
        find_organization_id(pool, code).await?,
        name.map(|name| parse_name("--name", name)).transpose()?,
        contact.dispatch_email.is_some(),
        contact.parse_email()?,
        contact.dispatch_phone.is_some(),
        contact.parse_phone()?,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn rotate_api_key(pool: &PgPool, code: &str, role: ApiKeyRole) -> Result<RotatedApiKey> {
    let organization_id = find_organization_id(pool, code).await?;
    Ok(RotatedApiKey {
        api_key: issue_api_key(pool, organization_id, role).await?,
    })
}

async fn find_organization_id(pool: &PgPool, code: &str) -> Result<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT id FROM organization WHERE lower(code COLLATE "C") = $1"#,
        code.trim().to_ascii_lowercase()
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no organization has the code {code:?}"))
}

use anyhow::Result;
use clap::{Parser, Subcommand};
use serde::Serialize;
use sqlx::PgPool;

use crate::auth::ApiKeyRole;
use crate::config::{self, Config};
use crate::organizations::{self, DispatchContact};
use crate::{database, openapi, startup, telemetry};

/// The Runsheet server. It is configured through environment variables.
#[derive(Parser)]
#[command(version)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database and serve the API
    Serve,
    /// Migrate the database and exit
    Migrate,
    /// Create an organization and print its id and API keys as JSON
    CreateOrganization {
        /// The organization code that drivers type to sign in
        #[arg(long)]
        code: String,
        /// The name shown in the app and on receipts
        #[arg(long)]
        name: String,
        #[command(flatten)]
        contact: DispatchContact,
    },
    /// Change an organization's name or dispatch contact; an empty value clears a contact
    UpdateOrganization {
        /// The organization code
        #[arg(long)]
        code: String,
        /// The name shown in the app and on receipts
        #[arg(long)]
        name: Option<String>,
        #[command(flatten)]
        contact: DispatchContact,
    },
    /// Replace an API key and print the new one as JSON; the old key stops working at once
    RotateApiKey {
        /// The organization code
        #[arg(long)]
        code: String,
        /// The key to replace
        #[arg(long)]
        role: ApiKeyRole,
    },
    /// Print the OpenAPI document
    Openapi,
}

impl Cli {
    pub async fn run(self) -> Result<()> {
        match self.command {
            Command::Serve => {
                telemetry::init_logging();
                startup::serve(Config::from_env()?).await
            }
            Command::Migrate => connect_database().await.map(drop),
            Command::CreateOrganization {
                code,
                name,
                contact,
            } => {
                let pool = connect_database().await?;
                print_json(
                    &organizations::create_organization(&pool, &code, &name, &contact).await?,
                )
            }
            Command::UpdateOrganization {
                code,
                name,
                contact,
            } => {
                let pool = connect_database().await?;
                organizations::update_organization(&pool, &code, name.as_deref(), &contact).await
            }
            Command::RotateApiKey { code, role } => {
                let pool = connect_database().await?;
                print_json(&organizations::rotate_api_key(&pool, &code, role).await?)
            }
            Command::Openapi => print_json(&openapi::build_document()),
        }
    }
}

async fn connect_database() -> Result<PgPool> {
    let options = config::read_database_options()?;
    database::migrate_database(&options).await?;
    Ok(database::create_pool(options, 1))
}

fn print_json(value: &impl Serialize) -> Result<()> {
    println!("{}", serde_json::to_string_pretty(value)?);
    Ok(())
}

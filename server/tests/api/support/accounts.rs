use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{RequestExt, TestApp, TestServer, get_string};

pub const PASSWORD: &str = "correct horse battery";
pub const VEHICLE_ID: &str = "VAN-1";
pub const DISPATCH_EMAIL: &str = "dispatch@example.com";

#[derive(Clone)]
pub struct TestOrganization {
    pub id: Uuid,
    pub code: String,
    pub admin_api_key: String,
    pub dispatch_api_key: String,
}

/// A signed-in driver.
#[derive(Clone)]
pub struct TestDriver {
    pub id: Uuid,
    pub access_token: String,
    pub refresh_token: String,
}

impl TestApp {
    /// Starts a server that has the organization `ACME` and its driver `ana`.
    pub async fn spawn_with_driver() -> (Self, TestOrganization, TestDriver) {
        let app = Self::spawn().await;
        let organization = app.create_organization("ACME");
        let driver = app.create_driver(&organization, "ana").await;
        (app, organization, driver)
    }

    pub fn create_organization(&self, code: &str) -> TestOrganization {
        let name = format!("{code} Freight");
        let created = self.run_command(&[
            "create-organization",
            "--code",
            code,
            "--name",
            &name,
            "--dispatch-email",
            DISPATCH_EMAIL,
        ]);
        TestOrganization {
            id: get_string(&created, "organization_id").parse().unwrap(),
            code: code.to_owned(),
            admin_api_key: get_string(&created, "admin_api_key"),
            dispatch_api_key: get_string(&created, "dispatch_api_key"),
        }
    }
}

impl TestServer {
    /// Creates a driver with `PASSWORD` and `VEHICLE_ID`, and signs them in.
    pub async fn create_driver(
        &self,
        organization: &TestOrganization,
        username: &str,
    ) -> TestDriver {
        self.post("/admin/drivers")
            .bearer_auth(&organization.admin_api_key)
            .json(&json!({
                "username": username,
                "password": PASSWORD,
                "display_name": format!("Driver {username}"),
                "vehicle_id": VEHICLE_ID,
            }))
            .expect_json(StatusCode::CREATED)
            .await;
        self.log_in(organization, username).await
    }

    pub async fn update_driver(
        &self,
        organization: &TestOrganization,
        id: Uuid,
        changes: Value,
    ) -> Value {
        self.request(Method::PATCH, &format!("/admin/drivers/{id}"))
            .bearer_auth(&organization.admin_api_key)
            .json(&changes)
            .expect_json(StatusCode::OK)
            .await
    }

    pub async fn log_in(&self, organization: &TestOrganization, username: &str) -> TestDriver {
        let request = self.build_login_request(&organization.code, username, PASSWORD);
        let body = request.expect_json(StatusCode::OK).await;
        TestDriver {
            id: get_string(&body["driver"], "id").parse().unwrap(),
            access_token: get_string(&body, "access_token"),
            refresh_token: get_string(&body, "refresh_token"),
        }
    }

    pub fn build_login_request(
        &self,
        code: &str,
        username: &str,
        password: &str,
    ) -> RequestBuilder {
        let body = json!({"organization_code": code, "username": username, "password": password});
        self.post("/auth/login").json(&body)
    }
}

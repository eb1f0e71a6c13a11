//! One valid request for each route. A route without a case fails the test below.

use std::collections::BTreeSet;

use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use uuid::Uuid;

use super::scenario::{MANAGED_USERNAME, Role, Scenario};
use crate::dispatch::fixture::*;
use crate::support::*;
use crate::sync::operations::build_items;

#[derive(Clone, Copy)]
pub enum Access {
    Public,
    /// The body's field of this name is the credential.
    BodyField(&'static str),
    /// The first message carries the access token.
    Socket,
    /// The roles whose bearer token is accepted, and the status that the same request gets with
    /// such a token of another driver or organization.
    Bearer(&'static [Role], StatusCode),
}

pub enum Body {
    Empty,
    Json(Value),
    /// An upload of `JPEG_BYTES` under this id.
    File(Uuid),
}

pub struct RouteCase {
    /// The method and the path's template, as in `openapi.json`.
    pub route: &'static str,
    pub access: Access,
    pub path_parameter: String,
    pub query: String,
    pub body: Body,
}

impl RouteCase {
    fn new(route: &'static str, access: Access) -> Self {
        Self {
            route,
            access,
            path_parameter: String::new(),
            query: String::new(),
            body: Body::Empty,
        }
    }

    pub fn with_parameter(mut self, value: impl ToString) -> Self {
        self.path_parameter = value.to_string();
        self
    }

    pub fn with_query(mut self, query: &str) -> Self {
        self.query = format!("?{query}");
        self
    }

    fn with_json(self, body: Value) -> Self {
        self.with_body(Body::Json(body))
    }

    fn with_body(self, body: Body) -> Self {
        Self { body, ..self }
    }

    pub fn get_method(&self) -> Method {
        self.route.split_once(' ').unwrap().0.parse().unwrap()
    }

    pub fn get_path(&self) -> String {
        let template = self.route.split_once(' ').unwrap().1;
        let path = template.replace("{id}", &self.path_parameter);
        path.replace("{vehicle_id}", &self.path_parameter) + &self.query
    }

    pub fn get_owner_token<'a>(&self, scenario: &'a Scenario) -> Option<&'a str> {
        match self.access {
            Access::Bearer(roles, _) => Some(scenario.get_token(roles[0])),
            _ => None,
        }
    }

    pub fn build_request(&self, server: &TestServer, token: Option<&str>) -> RequestBuilder {
        let mut request = server.request(self.get_method(), &self.get_path());
        if let Some(token) = token {
            request = request.bearer_auth(token);
        }
        match &self.body {
            Body::Empty => request,
            Body::Json(body) => request.json(body),
            Body::File(id) => {
                let sha256 = compute_sha256(JPEG_BYTES);
                request.multipart(build_upload_form(*id, &sha256, JPEG_BYTES))
            }
        }
    }
}

/// The scenario's own tokens can send the requests in this order.
#[rustfmt::skip]
pub fn build_cases(scenario: &Scenario) -> Vec<RouteCase> {
    use Access::{Bearer, BodyField, Public, Socket};
    use Role::{Admin, Dispatch, Driver};
    use StatusCode as Status;

    let Scenario { fixture, packing_order, managed_driver, .. } = scenario;
    let manifest = &fixture.manifest;
    let date_query = format!("date={}", get_string(&manifest.body, "date"));
    let refresh = json!({"refresh_token": managed_driver.refresh_token});
    let login = json!({
        "organization_code": fixture.organization.code, "username": MANAGED_USERNAME,
        "password": PASSWORD,
    });
    let account = json!({
        "username": "created", "password": PASSWORD, "display_name": "New", "vehicle_id": "VAN-2",
    });
    let account_change = json!({
        "username": "renamed", "display_name": "Renamed", "vehicle_id": null, "active": false,
    });
    let items = build_items(0, &scenario.build_operations());
    let case = RouteCase::new;
    let driver_list = Bearer(&[Driver], Status::OK);
    let dispatch_list = Bearer(&[Dispatch], Status::OK);
    let dispatch_row = Bearer(&[Dispatch], Status::NOT_FOUND);
    let dispatch_plan = Bearer(&[Dispatch], Status::UNPROCESSABLE_ENTITY);
    let admin_row = Bearer(&[Admin], Status::NOT_FOUND);

    vec![
        case("GET /health", Public),
        case("GET /ws", Socket),
        case("POST /auth/login", BodyField("password")).with_json(login),
        case("POST /auth/refresh", BodyField("refresh_token")).with_json(refresh.clone()),
        case("POST /auth/logout", BodyField("refresh_token")).with_json(refresh),

        case("GET /manifest", driver_list).with_query(&date_query),
        case("POST /outbox", driver_list).with_json(json!({"items": items})),
        case("POST /pings", driver_list).with_json(json!({"pings": [scenario.ping]})),
        case("POST /files", Bearer(&[Driver], Status::CONFLICT)).with_body(Body::File(scenario.file_ids[0])),
        case("GET /files/{id}", Bearer(&[Driver, Dispatch], Status::NOT_FOUND)).with_parameter(scenario.file_ids[0]),

        case("GET /dispatch/drivers", dispatch_list),
        case("GET /dispatch/positions", dispatch_list),
        case("GET /dispatch/results", dispatch_list),
        case("GET /dispatch/conflicts", dispatch_list),
        case("GET /dispatch/rejections", dispatch_list),
        case("GET /dispatch/manifests", dispatch_list).with_query(&date_query),
        case("GET /dispatch/manifests/{id}", dispatch_row).with_parameter(manifest.id),
        case("GET /dispatch/stops/{id}", dispatch_row).with_parameter(manifest.get_id(PICKUP)),
        case("GET /dispatch/packing-orders/{id}", dispatch_row).with_parameter(packing_order.id),
        case("PUT /dispatch/manifests/{id}", dispatch_plan).with_parameter(manifest.id).with_json(manifest.body.clone()),
        case("PUT /dispatch/packing-orders/{id}", dispatch_plan).with_parameter(packing_order.id).with_json(packing_order.body.clone()),
        case("PUT /dispatch/vehicles/{vehicle_id}/seats", Bearer(&[Dispatch], Status::CONFLICT)).with_parameter(VEHICLE_ID).with_json(scenario.seats.body.clone()),
        case("DELETE /dispatch/manifests/{id}", dispatch_row).with_parameter(manifest.id),
        case("DELETE /dispatch/packing-orders/{id}", dispatch_row).with_parameter(packing_order.id),

        case("GET /admin/drivers", Bearer(&[Admin], Status::OK)),
        case("POST /admin/drivers", Bearer(&[Admin], Status::CREATED)).with_json(account),
        case("GET /admin/drivers/{id}", admin_row).with_parameter(managed_driver.id),
        case("PATCH /admin/drivers/{id}", admin_row).with_parameter(managed_driver.id).with_json(account_change),
        case("PUT /admin/drivers/{id}/password", admin_row).with_parameter(managed_driver.id).with_json(json!({"password": PASSWORD})),
        case("DELETE /admin/drivers/{id}/sessions", admin_row).with_parameter(managed_driver.id),
    ]
}

#[tokio::test]
async fn every_route_has_a_case() {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut documented_routes = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        let methods = item.as_object().unwrap().keys();
        documented_routes.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }

    let cases = build_cases(&Scenario::spawn().await);

    let routes: BTreeSet<String> = cases.iter().map(|case| case.route.to_owned()).collect();
    assert_eq!(routes, documented_routes);
}

/// Without this, a refusal in the other tests could be due to a mistake in the case.
#[tokio::test]
async fn every_case_succeeds_for_its_owner() {
    let scenario = Scenario::spawn().await;
    let cases = build_cases(&scenario).into_iter();
    for case in cases.filter(|case| !matches!(case.access, Access::Socket)) {
        let request = case.build_request(&scenario.fixture.app, case.get_owner_token(&scenario));

        let response = request.send().await.unwrap();

        let (status, body) = (response.status(), response.text().await.unwrap());
        assert!(status.is_success(), "{}: {status} {body}", case.route);
        assert!(!body.contains(r#""rejected""#), "{}: {body}", case.route);
    }
}

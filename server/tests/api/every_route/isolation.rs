use std::collections::BTreeSet;

use reqwest::StatusCode;
use serde_json::json;
use uuid::Uuid;

use super::cases::{Access, Body, RouteCase, build_cases};
use super::scenario::{MANAGED_USERNAME, Role, Scenario};
use crate::dispatch::fixture::*;
use crate::sync::socket::TestSocket;

const PRIVATE_TEXTS: [&str; 5] = ["Depot Ave", "Mercer", "PKG-1", "SKU-1", "Receiver"];

/// The rows that the scenario made, which no other caller may read or change.
struct ProtectedData {
    rows: BTreeSet<String>,
    /// Every id in the rows, and `PRIVATE_TEXTS`.
    markers: BTreeSet<String>,
}

impl ProtectedData {
    async fn capture(scenario: &Scenario) -> Self {
        let rows = dump_rows(scenario).await;
        let strings = rows.iter().flat_map(|row| row.split('"'));
        let ids = strings.filter(|text| Uuid::try_parse(text).is_ok());
        let markers = ids.chain(PRIVATE_TEXTS).map(str::to_owned).collect();
        Self { rows, markers }
    }

    fn find_marker(&self, text: &str, is_known: impl Fn(&str) -> bool) -> Option<&String> {
        let mut markers = self.markers.iter();
        markers.find(|marker| text.contains(*marker) && !is_known(marker))
    }

    /// Asserts that every protected row is as it was, and that no new row refers to one.
    async fn assert_unchanged(&self, scenario: &Scenario, route: &str) {
        let rows = dump_rows(scenario).await;
        assert_eq!(self.rows.difference(&rows).next(), None, "{route}");
        // A rejection stores the sender's own payload, for the sender's own dispatch.
        let new_rows = rows.difference(&self.rows);
        for row in new_rows.filter(|row| !row.starts_with("outbox_rejection:")) {
            assert_eq!(self.find_marker(row, |_| false), None, "{route}: {row}");
        }
    }
}

/// Leaves out the counter, which a rejected item of any driver in the organization advances.
async fn dump_rows(scenario: &Scenario) -> BTreeSet<String> {
    let rows = scenario.fixture.dump_rows().await.into_iter();
    rows.filter(|row| !row.starts_with("result_counter:"))
        .collect()
}

/// Returns the response's status, after asserting that its body reveals nothing.
async fn send_case(
    scenario: &Scenario,
    protected: &ProtectedData,
    case: &RouteCase,
    token: Option<&str>,
) -> StatusCode {
    let request = case.build_request(&scenario.fixture.app, token);
    let response = request.send().await.unwrap();
    let (status, body) = (response.status(), response.text().await.unwrap());
    let is_echo = |marker: &str| matches!(case.body, Body::File(id) if id.to_string() == marker);
    let marker = protected.find_marker(&body, is_echo);
    assert_eq!(marker, None, "{}: {body}", case.route);
    status
}

/// Sends every case that takes a bearer token of `role`, with the token of another caller.
async fn assert_isolated(scenario: &Scenario, protected: &ProtectedData, role: Role, token: &str) {
    for case in build_cases(scenario) {
        if let Access::Bearer(roles, expected_status) = case.access
            && roles.contains(&role)
        {
            let status = send_case(scenario, protected, &case, Some(token)).await;
            assert_eq!(status, expected_status, "{} as {role:?}", case.route);
            protected.assert_unchanged(scenario, case.route).await;
        }
    }
}

#[tokio::test]
async fn another_organization_reads_and_changes_nothing() {
    let scenario = Scenario::spawn().await;
    let protected = ProtectedData::capture(&scenario).await;
    let app = &scenario.fixture.app;
    let organization = app.create_organization("OTHER");
    let driver = app.create_driver(&organization, MANAGED_USERNAME).await;

    // The driver goes last, or their dispatch would list the rejected items that quote the ids.
    for (role, token) in [
        (Role::Dispatch, &organization.dispatch_api_key),
        (Role::Admin, &organization.admin_api_key),
        (Role::Driver, &driver.access_token),
    ] {
        assert_isolated(&scenario, &protected, role, token).await;
    }
}

#[tokio::test]
async fn another_driver_reads_and_changes_nothing() {
    let scenario = Scenario::spawn().await;
    let DispatchFixture {
        app, organization, ..
    } = &scenario.fixture;
    let mut protected = ProtectedData::capture(&scenario).await;
    let driver = app.create_driver(organization, "second").await;
    // The two drivers share the organization and the vehicle.
    for shared_id in [organization.id, scenario.seats.id] {
        protected.markers.remove(&shared_id.to_string());
    }

    assert_isolated(&scenario, &protected, Role::Driver, &driver.access_token).await;
}

#[tokio::test]
async fn no_token_and_a_token_of_the_wrong_role_are_refused() {
    let scenario = Scenario::spawn().await;
    let protected = ProtectedData::capture(&scenario).await;
    let all_roles = [Role::Driver, Role::Dispatch, Role::Admin];
    let refresh_token = scenario.fixture.driver.refresh_token.as_str();

    for case in build_cases(&scenario) {
        let Access::Bearer(roles, _) = case.access else {
            continue;
        };
        let wrong_roles = all_roles.iter().filter(|role| !roles.contains(role));
        let tokens = wrong_roles.map(|role| Some(scenario.get_token(*role)));
        for token in tokens.chain([None, Some("runsheet_unknown"), Some(refresh_token)]) {
            let status = send_case(&scenario, &protected, &case, token).await;
            assert!(
                matches!(status.as_u16(), 401 | 403),
                "{}: {status}",
                case.route
            );
        }
        protected.assert_unchanged(&scenario, case.route).await;
    }
}

#[tokio::test]
async fn no_bearer_token_stands_in_for_a_password_or_a_refresh_token() {
    let scenario = Scenario::spawn().await;
    let protected = ProtectedData::capture(&scenario).await;
    let tokens = [
        "",
        &scenario.managed_driver.access_token,
        scenario.get_token(Role::Dispatch),
        scenario.get_token(Role::Admin),
    ];

    for mut case in build_cases(&scenario) {
        for token in tokens {
            if let (Access::BodyField(field), Body::Json(body)) = (case.access, &mut case.body) {
                body[field] = json!(token);
                let status = send_case(&scenario, &protected, &case, Some(token)).await;
                assert_ne!(status, StatusCode::OK, "{}", case.route);
                protected.assert_unchanged(&scenario, case.route).await;
            }
        }
    }
}

#[tokio::test]
async fn a_socket_accepts_only_an_access_token() {
    let scenario = Scenario::spawn().await;
    for token in [
        "",
        &scenario.fixture.driver.refresh_token,
        scenario.get_token(Role::Dispatch),
        scenario.get_token(Role::Admin),
    ] {
        let mut socket = TestSocket::open(&scenario.fixture.app).await;

        socket.authenticate(token).await;

        assert_eq!(socket.receive_close_code().await, 4401);
    }
}

#[tokio::test]
async fn a_socket_carries_no_change_of_another_driver() {
    let fixture = DispatchFixture::spawn().await;
    let app = &fixture.app;
    let mut other_sockets = Vec::new();
    for organization in [&fixture.organization, &app.create_organization("OTHER")] {
        let driver = app.create_driver(organization, "second").await;
        other_sockets.push(TestSocket::connect(app, &driver).await);
    }
    let mut owner_socket = TestSocket::connect(app, &fixture.driver).await;

    let note_pointer = format!("{PICKUP}/note");
    let plan = fixture.manifest.with_value(&note_pointer, json!("Dock 4"));
    fixture.send_plan(&plan).await;

    let change = owner_socket.receive_json().await;
    assert_eq!(change["rows"]["stops"][0]["note"], "Dock 4");
    for socket in &mut other_sockets {
        socket.assert_idle().await;
    }
}

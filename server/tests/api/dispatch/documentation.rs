//! Runs the examples of `docs/integration.md`. `RUNSHEET_SERVER_BINARY` selects an installed
//! `runsheet-server` in place of the one that Cargo built.

use std::net::TcpListener;
use std::path::{Path, PathBuf};
use std::process::Command;
use std::{env, fs};

use serde_json::Value;
use tempfile::TempDir;

use super::fixture::list_values;
use crate::support::*;

const DOCUMENTED_PORT: &str = "8443";
/// Stops at the first failure, and ends the server that the examples start in the background.
const SCRIPT_PREAMBLE: &str = "set -euo pipefail\ntrap 'kill $(jobs -p); wait' EXIT\n";

/// Returns the code blocks in `language` under a second-level heading of a file in `docs/`.
pub fn extract_examples(file_name: &str, heading: &str, language: &str) -> Vec<String> {
    let markdown = fs::read_to_string(Path::new("../docs").join(file_name)).unwrap();
    let section = markdown
        .split("\n## ")
        .find(|section| section.lines().next() == Some(heading))
        .unwrap_or_else(|| panic!("{file_name} has no heading {heading:?}"));
    let examples: Vec<String> = section
        .split(&format!("```{language}\n"))
        .skip(1)
        .map(|block| block.split_once("```").unwrap().0.to_owned())
        .collect();
    assert!(!examples.is_empty(), "{heading:?} has no {language} block");
    examples
}

/// Asserts that `command` succeeds, and returns its standard output.
pub fn run_to_completion(command: &mut Command) -> String {
    let output = command.output().expect("cannot start the program");
    let stdout = String::from_utf8_lossy(&output.stdout).into_owned();
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(output.status.success(), "{stdout}\n{stderr}");
    stdout
}

/// Runs the sections' shell examples as one script in an empty directory, and returns its output.
fn run_examples(database: &TestDatabase, directory: &Path, headings: &[&str]) -> String {
    let examples = headings.iter();
    let script: String = examples
        .flat_map(|heading| extract_examples("integration.md", heading, "sh"))
        .collect();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let free_port = listener.local_addr().unwrap().port().to_string();
    drop(listener);

    let binary = env::var_os("RUNSHEET_SERVER_BINARY")
        .map_or(env!("CARGO_BIN_EXE_runsheet-server").into(), PathBuf::from);
    assert!(
        binary.is_absolute() && binary.is_file(),
        "{binary:?} is not the absolute path of a file"
    );
    let binary_directory = binary.parent().unwrap().display();
    let search_path = format!("{binary_directory}:{}", env::var("PATH").unwrap());
    run_to_completion(
        Command::new("bash")
            .arg("-c")
            .arg(SCRIPT_PREAMBLE.to_owned() + &script.replace(DOCUMENTED_PORT, &free_port))
            .current_dir(directory)
            .env_clear()
            .envs(env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME"))
            .env("PATH", search_path)
            .env("DATABASE_URL", database.url.as_str()),
    )
}

#[tokio::test]
async fn the_examples_lead_from_an_empty_database_to_a_signed_pdf_over_tls() {
    let database = TestDatabase::create().await;
    let directory = TempDir::new().unwrap();
    let read_file = |name| fs::read_to_string(directory.path().join(name)).unwrap();

    let output = run_examples(
        &database,
        directory.path(),
        &["The first signed PDF", "Plans"],
    );

    assert!(read_file("server.log").contains("listening on https://"));
    assert_eq!(read_file("WO-1001-1-pod.pdf"), read_file("signed.pdf"));
    let results: Value = serde_json::from_str(&read_file("results.json")).unwrap();
    let stop = &results["items"][0]["result"];
    assert_eq!(stop["status"], "completed");
    assert_eq!(list_values(&stop["paperwork_docs"], "stamped"), [true]);
    assert_eq!(output.matches(r#"{"changed":true}"#).count(), 3, "{output}");
}

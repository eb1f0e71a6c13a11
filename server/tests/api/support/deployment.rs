use std::path::Path;
use std::process::Command;

const DEPLOYMENT_GUIDE: &str = include_str!("../../../../docs/deployment.md");

/// Runs the first shell block under a heading of docs/deployment.md.
pub fn run_deployment_steps(heading: &str, working_directory: &Path, variables: &[(&str, &str)]) {
    let (_, section) = DEPLOYMENT_GUIDE
        .split_once(&format!("\n## {heading}\n"))
        .unwrap();
    let (_, block) = section.split_once("```sh\n").unwrap();
    let (script, _) = block.split_once("```").unwrap();
    let output = Command::new("sh")
        .args(["-euc", script])
        .current_dir(working_directory)
        .envs(variables.iter().copied())
        .output()
        .unwrap();
    assert!(
        output.status.success(),
        "{}",
        String::from_utf8_lossy(&output.stderr)
    );
}

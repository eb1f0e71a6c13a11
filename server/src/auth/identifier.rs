use unicode_normalization::UnicodeNormalization;

/// Folds a username or organization code, so that case, surrounding whitespace and a keyboard's
/// choice between composed, decomposed and full-width characters make no difference.
pub fn normalize_identifier(identifier: &str) -> String {
    identifier.nfkc().collect::<String>().trim().to_lowercase()
}

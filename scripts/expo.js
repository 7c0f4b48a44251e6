// Expo's CLI in its offline mode, with no account and no telemetry, on any shell.
require("./install-if-missing");

process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";
require("expo/bin/cli");

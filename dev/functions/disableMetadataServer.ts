// Function discovery does not inherit the emulator's environment.
process.env.METADATA_SERVER_DETECTION = 'none';

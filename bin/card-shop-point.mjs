#!/usr/bin/env node
import '../dist/server/index.mjs';

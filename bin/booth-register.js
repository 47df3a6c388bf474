#!/usr/bin/env node
import closeWithGrace from "close-with-grace";
import { createApp } from "../server/app.js";
import { readConfig } from "../server/config.js";

const config = readConfig(process.env);
const app = await createApp(config);
const address = await app.listen({ host: config.host, port: config.port });
console.log(`Booth Register is at ${address}`);
closeWithGrace({ delay: 10_000 }, () => app.close());

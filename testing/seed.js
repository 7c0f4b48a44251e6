import { configureGlobal } from "fast-check";

// Every run tries the same cases. `SEED=7 npx jest` tries others.
configureGlobal({ seed: Number(process.env.SEED ?? 1) });

// Regenerates the Go server interface and the app's endpoints and types from server/openapi.yaml.
import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";

import { generateEndpoints } from "@rtk-query/codegen-openapi";
import openapiTypeScript, { astToString } from "openapi-typescript";
import prettier from "prettier";
import typescript from "typescript";

const SCHEMA_FILE = "server/openapi.yaml";
const OUTPUT_DIRECTORY = "src/api/generated";
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate\`. Do not edit.\n\n`;

async function writeSource(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(HEADER + source, { ...options, filepath }));
}

// The generator cannot write infinite queries, so the app declares the cursor lists itself.
function isCursorList({ operation }) {
  return operation.parameters?.some((parameter) => parameter.name === "cursor" || parameter.$ref?.endsWith("/Cursor"));
}

async function generateAppEndpoints() {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: "../baseApi",
    apiImport: "baseApi",
    exportName: "generatedApi",
    hooks: true,
    filterEndpoints: (_name, definition) => !isCursorList(definition),
  });
  const { outputText } = typescript.transpileModule(source, {
    compilerOptions: { target: "esnext", module: "esnext", removeComments: true },
  });
  await writeSource("endpoints.js", outputText);
}

async function generateAppTypes() {
  const nodes = await openapiTypeScript(pathToFileURL(SCHEMA_FILE), {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  await writeSource("types.d.ts", astToString(nodes));
}

execFileSync("go", ["-C", "server", "generate", "./internal/api"], { stdio: "inherit" });
await generateAppEndpoints();
await generateAppTypes();

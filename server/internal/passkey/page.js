// The keys are the browser's DOMException names and the API's error codes.
const failureByErrorName = {
  NotAllowedError: "cancelled",
  AbortError: "cancelled",
  InvalidStateError: "duplicate",
  NotSupportedError: "unsupported",
  SecurityError: "unsupported",
  invalid_request: "refused",
  invalid_code: "expired",
  rate_limited: "limited",
};

const query = Object.fromEntries(new URLSearchParams(location.search));
const startButton = document.querySelector("#start");

// Kept when the member dismisses the system prompt, because a registration's ticket begins only one ceremony.
let pendingStart = null;

// PublicKeyCredential's own JSON conversions need iOS 18.4, and the app supports older versions.
function decodeBase64Url(text) {
  const binary = atob(text.replaceAll("-", "+").replaceAll("_", "/"));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

function decodeId(entity) {
  return { ...entity, id: decodeBase64Url(entity.id) };
}

function serializeCredential(credential, binaryFields) {
  const response = Object.fromEntries(binaryFields.map((name) => [name, encodeBase64Url(credential.response[name])]));
  return { id: credential.id, rawId: credential.id, type: credential.type, response };
}

async function createCredential(options) {
  const publicKey = {
    ...options,
    challenge: decodeBase64Url(options.challenge),
    user: decodeId(options.user),
    excludeCredentials: options.excludeCredentials?.map(decodeId),
  };
  const credential = await navigator.credentials.create({ publicKey });
  return serializeCredential(credential, ["clientDataJSON", "attestationObject"]);
}

async function getCredential(options) {
  const publicKey = { ...options, challenge: decodeBase64Url(options.challenge) };
  const credential = await navigator.credentials.get({ publicKey });
  return serializeCredential(credential, ["clientDataJSON", "authenticatorData", "signature", "userHandle"]);
}

async function postJson(path, body) {
  const response = await fetch(path, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new DOMException(result.message, result.code);
  }
  return result;
}

async function runCeremony() {
  pendingStart ??= await postJson("/auth/passkeys/begin", query);
  const { ceremony, public_key: options } = pendingStart;
  const credential = await (query.ticket ? createCredential(options) : getCredential(options));
  pendingStart = null;
  return postJson("/auth/passkeys/finish", { ceremony, credential });
}

function showFailure(failure) {
  for (const message of document.querySelectorAll("[data-failure]")) {
    message.hidden = message.dataset.failure !== failure;
  }
}

// A browser may refuse to open the app without a fresh tap, so the link stays on the page.
function returnToApp(code) {
  const link = document.querySelector("#return");
  link.href += code ? `&code=${code}` : "";
  link.hidden = false;
  startButton.hidden = true;
  document.querySelector("#cancel").hidden = true;
  location.replace(link.href);
}

startButton.addEventListener("click", async () => {
  startButton.disabled = true;
  showFailure(null);
  try {
    const { code } = await runCeremony();
    returnToApp(code);
  } catch (error) {
    showFailure(failureByErrorName[error.name] ?? "unreachable");
  } finally {
    startButton.disabled = false;
  }
});

if (!window.PublicKeyCredential) {
  startButton.disabled = true;
  showFailure("unsupported");
}

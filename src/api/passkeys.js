import { generatedApi } from "./generated/endpoints";

/** Resolves to `{data}`, which is null when the member cancels, or to `{error}`. */
async function runCeremony({ apiUrl, passkeyBrowser }, params) {
  try {
    return { data: await passkeyBrowser.authorize(`${apiUrl}/auth/passkeys/authorize`, params) };
  } catch (error) {
    return { error: { status: 0, code: "passkey_failed", message: String(error) } };
  }
}

const passkeysApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listPasskeys: { providesTags: ["Passkeys"] },
      deletePasskey: { invalidatesTags: ["Passkeys"] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Resolves to the new session, or to null when the member cancels. */
      signInWithPasskey: build.mutation({
        async queryFn({ locale }, { dispatch, extra }) {
          const { exchangePasskeyCode, getHealth } = generatedApi.endpoints;
          // With the server unreachable, the browser would open on an error page.
          const health = await dispatch(getHealth.initiate(undefined, { subscribe: false, forceRefetch: true }));
          if (health.isError) return { error: health.error };

          const ceremony = await runCeremony(extra.services, { locale });
          if (!ceremony.data) return ceremony;
          return dispatch(exchangePasskeyCode.initiate({ passkeyCodeExchange: ceremony.data }, { track: false }));
        },
      }),

      /** Resolves to null when the member cancels. */
      registerPasskey: build.mutation({
        async queryFn({ locale }, { dispatch, extra }) {
          const { createPasskeyTicket } = generatedApi.endpoints;
          const { data, error } = await dispatch(createPasskeyTicket.initiate(undefined, { track: false }));
          return error ? { error } : runCeremony(extra.services, { locale, ticket: data.ticket });
        },
        invalidatesTags: ["Passkeys"],
      }),
    }),
  });

export const {
  useDeletePasskeyMutation,
  useListPasskeysQuery,
  useRegisterPasskeyMutation,
  useSignInWithPasskeyMutation,
} = passkeysApi;

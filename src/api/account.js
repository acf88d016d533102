import { generatedApi } from "./generated/endpoints";

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ["Passkeys"],
  endpoints: {
    listPasskeys: { providesTags: ["Passkeys"] },
    deletePasskey: { invalidatesTags: ["Passkeys"] },
    getHandleAvailability: { keepUnusedDataFor: 0 },
  },
});

export const {
  useCreateMeMutation,
  useCreatePasskeyTicketMutation,
  useDeleteMeMutation,
  useDeletePasskeyMutation,
  useExchangePasskeyCodeMutation,
  useGetHandleAvailabilityQuery,
  useGetMeQuery,
  useListPasskeysQuery,
  useStartSignInMutation,
  useVerifySignInMutation,
} = accountApi;

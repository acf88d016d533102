package app_test

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

var publicOperations = []string{"startSignIn", "verifySignIn", "exchangePasskeyCode", "getMedia", "getHealth", "getReadiness", "getLegalPage"}

// partitionOperations calls every operation with a new client, and splits them by whether they answer with code.
func partitionOperations(t *testing.T, code api.ErrorCode, newClient func() *apptest.Client) (refused, admitted []string) {
	t.Helper()
	for _, operation := range listOperations(t) {
		if readError(operation.buildRequest().send(newClient())).Code == code {
			refused = append(refused, operation.OperationID)
		} else {
			admitted = append(admitted, operation.OperationID)
		}
	}
	return refused, admitted
}

func TestOnlyPublicOperationsWorkWithoutAToken(t *testing.T) {
	server := apptest.New(t)

	_, admitted := partitionOperations(t, api.ErrorCodeUnauthorized, func() *apptest.Client { return server.Guest })

	assert.ElementsMatch(t, publicOperations, admitted)
}

func TestOnlyAccountOperationsWorkBeforeOnboarding(t *testing.T) {
	server := apptest.New(t)

	_, admitted := partitionOperations(t, api.ErrorCodeOnboardingRequired, func() *apptest.Client {
		return server.SignIn(generateHandle() + "@example.com")
	})

	assert.ElementsMatch(t, append([]string{"signOut", "getHandleAvailability", "createMe", "deleteMe"}, publicOperations...), admitted)
}

func TestEveryModeratorOperationRefusesAMember(t *testing.T) {
	server := apptest.New(t)
	var expected []string
	for _, operation := range listOperations(t) {
		if strings.HasSuffix(operation.Summary, "(moderators)") {
			expected = append(expected, operation.OperationID)
		}
	}

	refused, _ := partitionOperations(t, api.ErrorCodeModeratorRequired, func() *apptest.Client {
		return server.NewMember(generateHandle()).Client
	})

	assert.NotEmpty(t, refused)
	assert.Equal(t, expected, refused)
}

func generateHandle() string {
	return rand.Text()[:20]
}

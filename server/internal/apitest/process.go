package apitest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/app"
)

const childVariable = "PAGELARK_TEST_CHILD"

// RunMain is the TestMain of a package that calls StartProcess: the test binary then doubles as cmd/api.
func RunMain(m *testing.M) {
	if os.Getenv(childVariable) != "" {
		app.RunProduction(app.RunAPI)
		return
	}
	m.Run()
}

// StartProcess runs the production API in another process, on s's database and files, until the test ends.
// The returned Server shares s's pool. Set s.Clock to the real time first, so that the process accepts s's tokens.
func (s *Server) StartProcess() (*Server, *exec.Cmd) {
	command := exec.CommandContext(s.t.Context(), os.Args[0])
	command.Env = []string{
		childVariable + "=1", "PORT=0", "DATABASE_URL=" + s.Config.DatabaseURL,
		"FILE_DIRECTORY=" + s.Config.Blob.Directory, "TOKEN_SECRET=" + s.Config.Account.TokenSecret,
	}
	output, err := command.StdoutPipe()
	require.NoError(s.t, err)
	require.NoError(s.t, command.Start())
	s.t.Cleanup(func() { _ = command.Wait() })

	firstLine, err := bufio.NewReader(output).ReadBytes('\n')
	require.NoError(s.t, err)
	var entry struct{ Port int }
	require.NoError(s.t, json.Unmarshal(firstLine, &entry))
	require.NotZero(s.t, entry.Port, "log: %s", firstLine)
	go func() { _, _ = io.Copy(io.Discard, output) }()

	url := fmt.Sprintf("http://127.0.0.1:%d", entry.Port)
	return &Server{t: s.t, URL: url, Pool: s.Pool, Clock: s.Clock, Config: s.Config, Handlers: s.Handlers}, command
}

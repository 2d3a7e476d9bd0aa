package mail_test

import (
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"pagelark/server/internal/mail"
)

var message = mail.Message{To: "reader@example.org", Subject: "Your code", Text: "12345678"}

// startSMTPServer accepts one connection, offers no TLS, and sends the message that it receives to the channel.
func startSMTPServer(t *testing.T) (mail.Config, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), received)
		}
	}()
	return mail.Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Pagelark <hello@example.org>"}, received
}

func serveSMTP(connection *textproto.Conn, received chan<- string) {
	defer connection.Close()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		switch {
		case err != nil:
			return
		case command == "QUIT":
			reply = "221 closing"
		case command == "RCPT TO:<unknown@example.org>":
			reply = "550 unknown@example.org has no mailbox"
		case command == "DATA":
			_ = connection.PrintfLine("354 send the message")
			lines, _ := connection.ReadDotLines()
			received <- strings.Join(lines, "\n")
			fallthrough
		default:
			reply = "250 OK"
		}
	}
}

func TestSendDeliversTheMessage(t *testing.T) {
	config, received := startSMTPServer(t)
	sender, err := mail.NewSender(config, gomail.WithTLSPolicy(gomail.NoTLS))
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), message))

	require.Subset(t, strings.Split(<-received, "\n"), []string{"To: <reader@example.org>", "Subject: Your code", "12345678"})
}

func TestSendRefusesAServerWithoutTLS(t *testing.T) {
	config, received := startSMTPServer(t)
	sender, err := mail.NewSender(config)
	require.NoError(t, err)

	require.ErrorContains(t, sender.Send(t.Context(), message), "STARTTLS")
	require.Empty(t, received)
}

func TestARefusalIsReportedWithoutTheRecipient(t *testing.T) {
	config, _ := startSMTPServer(t)
	sender, err := mail.NewSender(config, gomail.WithTLSPolicy(gomail.NoTLS))
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{To: "unknown@example.org"})

	require.EqualError(t, err, "sending SMTP RCPT TO command: SMTP status 550")
}

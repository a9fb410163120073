<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>バックアップの削除 | いちのみち</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#f6f3ec, #121110);
        --surface: light-dark(#ffffff, #1f1d1b);
        --text: light-dark(#1f1b18, #f2ede4);
        --accent: light-dark(#bf3a26, #f27a63);
      }
      body {
        max-width: 36rem;
        margin: 0 auto;
        padding: 2rem 1rem;
        background: var(--background);
        color: var(--text);
        font: 1rem/1.8 system-ui, sans-serif;
      }
      header p {
        margin: 0;
        color: var(--accent);
      }
      h1 {
        margin: 0;
        font-family: serif;
      }
      h2 {
        font-size: 1.1rem;
      }
      section {
        margin-top: 0.75rem;
        padding: 0.25rem 1rem;
        border-radius: 1rem;
        background: var(--surface);
      }
      button {
        min-height: 3rem;
        padding: 0 1.5rem;
        border: 0;
        border-radius: 1.5rem;
        background: var(--accent);
        color: var(--surface);
        font: inherit;
        font-weight: bold;
      }
      button:active,
      button:disabled {
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <header>
      <p>いちのみち</p>
      <h1>バックアップの削除</h1>
    </header>
    <main>
      <p>
        サーバーに保存した参拝の記録、メモ、御朱印の写真を削除し、すべての端末からサインアウトします。端末の中の記録は残ります。障害に備えたサーバーの複製からも、30日以内に消去されます。
      </p>
      <section>
        <h2>アプリから削除する</h2>
        <p>「設定」のバックアップ画面で「バックアップを削除」を選んでください。</p>
      </section>
      {% if google_client_id %}
      <section id="google" data-client-id="{{ google_client_id }}">
        <h2>このページで削除する（Android）</h2>
        <p>アプリで使っていたGoogleアカウントで、本人確認をしてください。</p>
        <div id="sign-in"></div>
        <button id="delete" hidden>バックアップを削除</button>
        <p id="status" role="status"></p>
      </section>
      <script type="module">
        const signInButton = document.getElementById('sign-in');
        const deleteButton = document.getElementById('delete');
        const status = document.getElementById('status');
        const nonce = crypto.randomUUID();
        let idToken;

        async function hashNonce() {
          const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(nonce));
          return Array.from(new Uint8Array(digest), (byte) =>
            byte.toString(16).padStart(2, '0'),
          ).join('');
        }

        async function sendRequest(path, options) {
          const response = await fetch(path, options);
          if (!response.ok) throw new Error(`${path} returned ${response.status}`);
          return response;
        }

        async function deleteBackup() {
          const response = await sendRequest('sessions', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ provider: 'google', idToken, nonce }),
          });
          const { sessionToken } = await response.json();
          await sendRequest('account', {
            method: 'DELETE',
            headers: { Authorization: `Bearer ${sessionToken}` },
          });
        }

        function showConfirmation({ credential }) {
          idToken = credential;
          signInButton.hidden = true;
          deleteButton.hidden = false;
          status.textContent = '削除したバックアップは元に戻せません。';
        }

        async function showSignInButton() {
          google.accounts.id.initialize({
            client_id: document.getElementById('google').dataset.clientId,
            nonce: await hashNonce(),
            callback: showConfirmation,
          });
          google.accounts.id.renderButton(signInButton, { type: 'standard', locale: 'ja' });
        }

        deleteButton.addEventListener('click', async () => {
          deleteButton.disabled = true;
          try {
            await deleteBackup();
            status.textContent = 'このGoogleアカウントのバックアップを削除しました。';
          } catch {
            signInButton.hidden = false;
            status.textContent = '削除できませんでした。もう一度、本人確認からお試しください。';
          }
          deleteButton.disabled = false;
          deleteButton.hidden = true;
        });

        const script = document.createElement('script');
        script.src = 'https://accounts.google.com/gsi/client';
        script.onload = showSignInButton;
        script.onerror = () => {
          status.textContent = 'Googleに接続できませんでした。ページを読み込み直してください。';
        };
        document.head.append(script);
      </script>
      {% endif %}
    </main>
  </body>
</html>

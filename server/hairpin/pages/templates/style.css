/* The values are those of LOOK.md. */
:root { color-scheme: dark; --background: #161826; --card: #232532; --outline: #3f424d; --text: #e9e9ed; --secondary: #9397ab; --accent: #9184d9; --danger: #e0786e; }
* { box-sizing: border-box; margin: 0; }
body { max-width: 40rem; margin: auto; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.55 -apple-system, Roboto, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; }
header strong { flex: 1; font-size: 1.25rem; }
h1, h2, strong { color: var(--text); font-weight: 500; }
h1 { margin-bottom: 4px; font-size: 1.625rem; line-height: 1.3; }
h2 { margin: 24px 0 4px; font-size: 1.0625rem; }
p, label { color: var(--secondary); }
a { display: inline-flex; align-items: center; min-height: 44px; color: var(--accent); text-decoration: none; }
a:hover { text-decoration: underline; }
footer { margin-top: 32px; padding-top: 8px; border-top: 1px solid var(--outline); font-size: 0.875rem; }
footer nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
form { display: grid; gap: 12px; }
input:not([type="checkbox"]), button { width: 100%; min-height: 48px; padding: 8px 12px; border: 1px solid var(--outline); border-radius: 8px; background: var(--background); color: var(--text); font: inherit; }
form strong { white-space: nowrap; }
label input { margin-top: 4px; }
button { border-color: transparent; background: var(--accent); color: #12131e; font-weight: 500; cursor: pointer; }
button:active { opacity: 0.65; }
button.danger { background: var(--danger); }
.body { white-space: pre-line; }
.card { margin-top: 16px; padding: 16px; border: 1px solid var(--outline); border-radius: 10px; background: var(--card); }
.card h2 { margin-top: 12px; }
.card h2:first-child { margin-top: 0; }
.segments { display: flex; border: 1px solid var(--outline); border-radius: 8px; }
.segments a { flex: 1; justify-content: center; border-radius: 8px; color: var(--text); }
.segments [aria-current="true"] { box-shadow: 0 0 0 1px var(--accent); color: var(--accent); }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; color: var(--text); }
.checkbox input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }
.error { padding: 12px; border-radius: 10px; background: #382a33; color: var(--text); }

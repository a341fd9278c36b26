import {createPng} from './image_files';

export const SAMPLE_FILES = {'assets/coast.png': createPng(120, 60)};

// Every construct that an export carries.
export const SAMPLE_SHEET = `---
status: secret
---
# The Lighthouse Road

The ferry left at **six**, with a ==ledger== and a [chart](https://example.org/chart).[^pilot] %%secret%%

She wrote ~~Zurich~~ *Zürich*, 東京, {braces} and \`a\\b\`.

<img src="assets/coast.png" alt="Coast" width="240">

> At the jetty a boy took the rope.

- Lamp oil[^oil]
  1. Hemp
  2. Manila
- [x] Wind the clockwork

The tides follow.

| Port | Height |
| ---- | -----: |
| Oslo |  0.7 m |

\`\`\`js
const tide = getTide(port);
\`\`\`

---

5. Fifth
6. Sixth

# The Second Night

Nothing happened.[^pilot]

[^pilot]: Her father was a pilot.
[^oil]: Whale oil, at first.
`;

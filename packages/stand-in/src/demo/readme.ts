import { fence } from "./project";

/** The last line shows at a glance that nothing was cut off. */
export function demoReadme(name: string, description: string, command: string): string {
  return `![Hills at sunrise](art/banner.svg)

# ${name.slice(name.indexOf("/") + 1)}

${description}.

> [!NOTE]
> This is demo data. The project, its people and its issues are all made up.

## Getting started

${fence("sh", `git clone https://github.com/${name}.git\n${command}`)}

![The main window](art/overview.svg)

## Releases

| Channel | Updated | For |
| :-- | :-- | :-- |
| Stable | Every six weeks | Everyone |
| Beta | Weekly | People who report bugs :heart: |
| Nightly | Daily | Contributors |

## Contributing

1. Search the issues first. Someone may have met the same problem.
2. Pick one labelled \`good first issue\`, and say that you are on it.
3. Open a draft pull request early.

<details>
<summary>What a pull request needs</summary>

- [x] A test that fails without the change
- [x] A line in the changelog

</details>

END-MARKER
`;
}

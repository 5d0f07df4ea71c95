import { createConfig } from '@gluestack-style/react';

import { colors, fonts, opacities, radii, sizes, spacing, textVariants } from './tokens';

/** The tokens, and the styles of the gluestack components that `components/ui` builds on. */
export const gluestackConfig = createConfig({
  aliases: {},
  tokens: { colors, space: spacing, radii, fonts },
  components: {
    Pressable: { theme: { ':active': { opacity: opacities.pressed } } },
    Card: {
      theme: {
        backgroundColor: '$card',
        borderColor: '$border',
        borderWidth: sizes.hairline,
        borderRadius: '$card',
      },
    },
    Input: {
      theme: {
        backgroundColor: '$raised',
        borderColor: '$transparent',
        borderWidth: sizes.hairline,
        borderRadius: '$input',
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.control,
        ':focus': { borderColor: '$accent' },
        ':invalid': { borderColor: '$red' },
      },
    },
    InputField: {
      theme: {
        flex: 1,
        minWidth: 0,
        padding: '$md',
        color: '$text',
        fontFamily: '$medium',
        fontSize: textVariants.rowTitle.fontSize,
        // The surrounding Input shows focus.
        outlineWidth: 0,
        outlineStyle: 'solid',
      },
    },
    AlertDialog: {
      theme: {
        width: '100%',
        height: '100%',
        justifyContent: 'center',
        alignItems: 'center',
        padding: '$lg',
      },
    },
  },
});

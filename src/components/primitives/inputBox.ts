import { controlHeight, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

/** The outline that text fields and pickers share. */
export const useInputBox = makeStyles((colors) => ({
  box: {
    minHeight: controlHeight,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputEdge,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  locked: { borderColor: colors.line, backgroundColor: colors.canvas },
}));

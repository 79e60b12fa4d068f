import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  Columns,
  DateTimeField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateExpenseMutation,
  useDeleteExpenseMutation,
  useUpdateExpenseMutation,
  type Expense,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import {
  getCategoryLabel,
  getCategoryOptions,
  STANDARD_CATEGORIES,
  useRecentCategories,
} from './expenseCategories';

// The server trims categories, so none can equal this value.
const NEW_CATEGORY = ' new';

interface ExpenseSheetProps {
  /** Omitted for a new expense. */
  expense?: Expense;
  onSaved(expense: Expense): void;
  onClose(): void;
}

export function ExpenseSheet({ expense, onSaved, onClose }: ExpenseSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const recentCategories = useRecentCategories();
  const [createExpense] = useCreateExpenseMutation();
  const [updateExpense] = useUpdateExpenseMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const organisationId = organisation.id;

  const form = useApiForm({
    defaultValues: {
      amount: expense?.amount ?? '',
      date: expense?.date ?? getToday(organisation.timeZone),
      category: expense?.category ?? '',
      categoryName: '',
      note: expense?.note ?? '',
    },
    async onSubmit({ category, categoryName, ...values }, idempotency) {
      const body = {
        ...values,
        category: category === NEW_CATEGORY ? categoryName : category,
      };
      const request = expense
        ? updateExpense({ organisationId, id: expense.id, body })
        : createExpense({ organisationId, ...idempotency, body });
      onSaved(await request.unwrap());
      showToast(t('expenses.saved'));
      onClose();
    },
  });
  const { control } = form;
  const isNewCategory =
    useWatch({ control, name: 'category' }) === NEW_CATEGORY;

  return (
    <FormSheet
      title={expense ? t('expenses.edit') : t('expenses.add')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          currencyFormat={organisation}
          isNarrow
          isRequired
        />
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          isRequired
        />
      </Columns>
      <ChipField
        control={control}
        name="category"
        label={t('expenses.category')}
        options={[
          ...getCategoryOptions([
            ...STANDARD_CATEGORIES,
            ...recentCategories,
            ...(expense ? [expense.category] : []),
          ]),
          { value: NEW_CATEGORY, label: t('expenses.newCategory') },
        ]}
        isRequired
      />
      {isNewCategory && (
        <TextField
          control={control}
          name="categoryName"
          label={t('expenses.categoryName')}
          maxLength={inputLimits.createExpense.category.maxLength}
          autoFocus
          isRequired
        />
      )}
      <TextField control={control} name="note" label={t('expenses.note')} />
      {expense && (
        <DeleteRow
          title={t('expenses.delete')}
          message={t('expenses.deleteMessage', {
            category: getCategoryLabel(expense.category),
            amount: formatMoney(expense.amount, organisation),
            date: formatDate(expense.date),
          })}
          successMessage={t('expenses.deleted')}
          onDelete={() =>
            deleteExpense({ organisationId, id: expense.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

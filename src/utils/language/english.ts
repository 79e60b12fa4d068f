import academy from './academy/en.json';
import auditLog from './auditLog/en.json';
import casePrices from './casePrices/en.json';
import cases from './cases/en.json';
import checkout from './checkout/en.json';
import commission from './commission/en.json';
import common from './common/en.json';
import consents from './consents/en.json';
import customers from './customers/en.json';
import dataExport from './dataExport/en.json';
import deletion from './deletion/en.json';
import estimates from './estimates/en.json';
import expenses from './expenses/en.json';
import explore from './explore/en.json';
import files from './files/en.json';
import followUps from './followUps/en.json';
import groupBuys from './groupBuys/en.json';
import healthFile from './healthFile/en.json';
import imports from './imports/en.json';
import instalments from './instalments/en.json';
import lock from './lock/en.json';
import money from './money/en.json';
import navigation from './navigation/en.json';
import notifications from './notifications/en.json';
import offline from './offline/en.json';
import orders from './orders/en.json';
import organisations from './organisations/en.json';
import partnerAccounts from './partnerAccounts/en.json';
import partners from './partners/en.json';
import patientAccount from './patientAccount/en.json';
import patientLinks from './patientLinks/en.json';
import patientView from './patientView/en.json';
import patients from './patients/en.json';
import plans from './plans/en.json';
import priceRequests from './priceRequests/en.json';
import products from './products/en.json';
import profile from './profile/en.json';
import publicPage from './publicPage/en.json';
import reports from './reports/en.json';
import requests from './requests/en.json';
import schedule from './schedule/en.json';
import settings from './settings/en.json';
import signIn from './signIn/en.json';
import team from './team/en.json';
import today from './today/en.json';
import workingHours from './workingHours/en.json';

export const englishMessages = {
  academy,
  auditLog,
  casePrices,
  cases,
  checkout,
  commission,
  common,
  consents,
  customers,
  dataExport,
  deletion,
  estimates,
  expenses,
  explore,
  files,
  followUps,
  groupBuys,
  healthFile,
  imports,
  instalments,
  lock,
  money,
  navigation,
  notifications,
  offline,
  orders,
  organisations,
  partnerAccounts,
  partners,
  patientAccount,
  patientLinks,
  patientView,
  patients,
  plans,
  priceRequests,
  products,
  profile,
  publicPage,
  reports,
  requests,
  schedule,
  settings,
  signIn,
  team,
  today,
  workingHours,
};
